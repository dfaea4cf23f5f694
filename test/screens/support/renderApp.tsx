import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { DependenciesContext } from '@/infrastructure/dependencies';

import { createFakeDependencies } from '../../fakes/fakeDependencies';

// expo-router's testing library replaces Reanimated with a stub.
jest.dontMock('react-native-reanimated');

const MAX_ANIMATION_MS = 7000;
// React Native's Jest preset has a font scale of 2, which selects the large-text layouts.
const DEFAULT_WINDOW = { ...Dimensions.get('window'), fontScale: 1 };

beforeAll(() => {
  // NativeWind registers the deprecated ImageBackground, and React Native warns about that once.
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  setupAllComponents();
  warnSpy.mockRestore();
});

beforeEach(() => {
  Dimensions.set({ window: DEFAULT_WINDOW });
  setupAllComponents();
  registerCSS(process.env.NATIVE_CSS, { inlineRem: 16 });
});

/**
 * Launches the app through the real router with fake dependencies. `options` are `storage`, `seed`
 * and any dependency to override.
 */
export async function renderApp(initialUrl = '/', options = {}) {
  const dependencies = { ...createFakeDependencies(options), ...options };
  const view = await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });

  /** Advances the app's clock, then Jest's timers, which drive animations and toasts. */
  async function advanceTime(durationMs) {
    await act(() => dependencies.clock.advanceTime(durationMs));
    await act(() => jest.advanceTimersByTimeAsync(Math.min(durationMs, MAX_ANIMATION_MS)));
  }

  await advanceTime(0);
  return { ...dependencies, advanceTime, getPathname: view.getPathname, quitApp: view.unmount };
}

/** Quits `app` and launches it again at Home on the same storage. */
export async function restartApp(app) {
  await app.quitApp();
  return renderApp('/', { storage: app.storage });
}
