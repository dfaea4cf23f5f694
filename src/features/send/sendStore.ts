import { createStore, type StoreApi } from 'zustand';

import { getItemAt } from '@/domain/collections';
import { createScore, isPassingScore, type Score } from '@/domain/quiz/score';
import { judgePose, type PoseVerdict } from '@/domain/send/judgePose';
import {
  getArmPosition,
  REST_POSE,
  setArmPosition,
  type Arm,
  type Pose,
  type Position,
} from '@/domain/signals/pose';
import type { Signal } from '@/domain/signals/signals';
import type { PlayFeedback } from '@/hooks/useFeedback';
import type { Clock } from '@/infrastructure/clock';
import { createTimerSlot } from '@/infrastructure/timerSlot';

/** How long a wrong pose stays before the arms move to the correct one. */
const CORRECTION_DELAY_MS = 1200;

/** `verdict` is absent when the learner asked to be shown the pose. */
export type SendAttempt = { target: Signal; verdict?: PoseVerdict };

export type SendState = {
  targets: readonly Signal[];
  /** Equals `targets.length` when the result is shown. */
  targetIndex: number;
  /** `wrongPose` holds the learner's pose, and `solution` shows a correct one. */
  phase: 'posing' | 'wrongPose' | 'solution';
  pose: Pose;
  lastMovedArm: Arm;
  attempts: readonly SendAttempt[];
  moveArm: (arm: Arm, position: Position) => void;
  checkPose: () => void;
  showSolution: () => void;
  advanceTarget: () => void;
  cancelTimer: () => void;
};

export function isCorrectAttempt(attempt: SendAttempt): boolean {
  return attempt.verdict?.type === 'correct';
}

export function getSendScore(attempts: readonly SendAttempt[]): Score {
  return createScore(attempts.map(isCorrectAttempt));
}

export function createSendStore(
  targets: readonly Signal[],
  clock: Clock,
  playFeedback: PlayFeedback,
): StoreApi<SendState> {
  const timer = createTimerSlot(clock);

  return createStore<SendState>((set, get) => ({
    targets,
    targetIndex: 0,
    phase: 'posing',
    pose: REST_POSE,
    lastMovedArm: 'right',
    attempts: [],
    cancelTimer: timer.cancelTimer,

    moveArm(arm, position) {
      const { phase, pose } = get();
      if (phase !== 'posing') return;
      set({ lastMovedArm: arm });
      if (getArmPosition(pose, arm) === position) return;
      set({ pose: setArmPosition(pose, arm, position) });
      playFeedback('snap');
    },

    checkPose() {
      const { phase, pose, targetIndex, attempts } = get();
      if (phase !== 'posing') return;
      const target = getItemAt(targets, targetIndex);
      const attempt = { target, verdict: judgePose(target, pose) };
      const isCorrect = isCorrectAttempt(attempt);
      set({ phase: isCorrect ? 'solution' : 'wrongPose', attempts: [...attempts, attempt] });
      playFeedback(isCorrect ? 'correct' : 'wrong');
      if (isCorrect) return;
      timer.scheduleCallback(clock.getTime() + CORRECTION_DELAY_MS, () =>
        set({ phase: 'solution', pose: target }),
      );
    },

    showSolution() {
      const { phase, targetIndex, attempts } = get();
      if (phase !== 'posing') return;
      const target = getItemAt(targets, targetIndex);
      set({ phase: 'solution', pose: target, attempts: [...attempts, { target }] });
    },

    advanceTarget() {
      const { phase, targetIndex, attempts } = get();
      if (phase !== 'solution') return;
      set({ phase: 'posing', pose: REST_POSE, targetIndex: targetIndex + 1 });
      const isFinished = attempts.length === targets.length;
      if (isFinished && isPassingScore(getSendScore(attempts))) playFeedback('celebration');
    },
  }));
}
