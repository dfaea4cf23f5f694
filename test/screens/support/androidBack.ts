import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call this before the app is rendered. Returns a function that presses Android's back button. */
export function mockAndroidBack() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => void [...listeners].reverse().some((listener) => listener()));
}
