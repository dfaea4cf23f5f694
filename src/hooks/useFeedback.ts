import { useCallback, useEffect } from 'react';

import { useDependencies } from '@/infrastructure/dependencies';
import type { HapticName } from '@/infrastructure/haptics';
import type { SoundName } from '@/infrastructure/sounds';
import { useProgressStore } from '@/state/progressContext';

export type FeedbackEvent = 'correct' | 'wrong' | 'countdown' | 'celebration' | 'snap';
export type PlayFeedback = (event: FeedbackEvent) => void;

const EFFECTS_BY_EVENT: Record<FeedbackEvent, { sound?: SoundName; haptic: HapticName }> = {
  correct: { sound: 'correct', haptic: 'success' },
  wrong: { sound: 'wrong', haptic: 'error' },
  countdown: { sound: 'tick', haptic: 'selection' },
  celebration: { sound: 'celebration', haptic: 'success' },
  snap: { haptic: 'selection' },
};

/** Returns a stable function that plays an event's sound and haptic, as far as Settings allow. */
export function useFeedback(): PlayFeedback {
  const { feedback } = useDependencies();
  const progressStore = useProgressStore();

  useEffect(() => {
    if (progressStore.getState().appSettings.sound) feedback.preloadSounds();
  }, [feedback, progressStore]);

  return useCallback(
    (event) => {
      const { appSettings } = progressStore.getState();
      const { sound, haptic } = EFFECTS_BY_EVENT[event];
      if (appSettings.sound && sound) feedback.playSound(sound);
      if (appSettings.haptics) feedback.playHaptic(haptic);
    },
    [feedback, progressStore],
  );
}
