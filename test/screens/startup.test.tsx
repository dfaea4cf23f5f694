import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { createFakeStorage } from '../fakes/fakeStorage';
import { renderApp } from './support/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => hideSplashScreen.mockClear());

it('keeps the splash screen while storage is read', async () => {
  const storage = { ...createFakeStorage(), getItem: () => new Promise(() => {}) };

  await renderApp('/', { storage });

  expect(hideSplashScreen).not.toHaveBeenCalled();
  expect(screen.queryByRole('button')).toBeNull();
});

it('hides the splash screen when Home is ready', async () => {
  await renderApp();

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('hides the splash screen when a read fails', async () => {
  const storage = createFakeStorage();
  storage.failingReadKeys.add('two-flags/game-record');

  await renderApp('/', { storage });

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});
