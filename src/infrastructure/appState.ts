import { AppState, Platform } from 'react-native';

export type AppStateSource = {
  /** Calls `listener` whenever the app leaves the foreground. Returns the unsubscribe function. */
  subscribeToDeactivation: (listener: () => void) => () => void;
};

export const systemAppState: AppStateSource = {
  subscribeToDeactivation(listener) {
    const changeSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    });
    // Android stays `active` under the notification shade and emits only `blur`.
    const blurSubscription =
      Platform.OS === 'android' ? AppState.addEventListener('blur', listener) : undefined;

    return () => {
      changeSubscription.remove();
      blurSubscription?.remove();
    };
  },
};
