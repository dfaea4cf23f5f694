import { AppState, Platform } from 'react-native';

import { systemAppState } from '@/infrastructure/appState';

function subscribeListener() {
  const handlers = new Map();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, handler) => {
    handlers.set(type, handler);
    return { remove: () => handlers.delete(type) };
  });
  const listener = jest.fn();
  const unsubscribe = systemAppState.subscribeToDeactivation(listener);
  return { handlers, listener, unsubscribe };
}

it.each([
  ['background', 1],
  ['inactive', 1],
  ['active', 0],
])('reports the state %s as %i deactivations', (state, expectedCallCount) => {
  const { handlers, listener } = subscribeListener();

  handlers.get('change')(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('reports the notification shade on Android only', () => {
  const { handlers, listener } = subscribeListener();

  handlers.get('blur')?.();

  expect(listener).toHaveBeenCalledTimes({ android: 1, ios: 0 }[Platform.OS]);
});

it('removes every handler on unsubscribe', () => {
  const { handlers, unsubscribe } = subscribeListener();

  unsubscribe();

  expect(handlers.size).toBe(0);
});
