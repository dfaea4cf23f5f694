import { isMirrorPose, isSamePose, type Pose } from '../signals/pose';
import { getAlternativeSignals, SIGNALS, type Signal } from '../signals/signals';

export type PoseVerdict =
  | { readonly type: 'correct' | 'noSignal' }
  | { readonly type: 'mirrorSignal' | 'otherSignal'; readonly sentSignal: Signal };

/** Judges `pose` as an attempt to send `target`. Either arm may hold either position. */
export function judgePose(target: Signal, pose: Pose): PoseVerdict {
  if (isSamePose(target, pose)) return { type: 'correct' };

  // The alternatives come first, so that a digit is preferred when the target is a digit.
  const sentSignal = [...getAlternativeSignals(target), ...SIGNALS].find((signal) =>
    isSamePose(signal, pose),
  );
  if (!sentSignal) return { type: 'noSignal' };
  return { type: isMirrorPose(target, pose) ? 'mirrorSignal' : 'otherSignal', sentSignal };
}
