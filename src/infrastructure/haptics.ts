import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { ignoreRejection } from './ignoreRejection';

export type HapticName = 'success' | 'error' | 'selection';

/** These constants need no permission and exist on every supported API level. */
const ANDROID_HAPTICS: Record<HapticName, AndroidHaptics> = {
  success: AndroidHaptics.Virtual_Key,
  error: AndroidHaptics.Long_Press,
  selection: AndroidHaptics.Clock_Tick,
};

const IOS_HAPTICS: Record<HapticName, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playHaptic(name: HapticName): void {
  ignoreRejection(
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID_HAPTICS[name])
      : IOS_HAPTICS[name](),
  );
}
