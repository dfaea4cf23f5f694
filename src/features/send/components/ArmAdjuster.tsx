import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import {
  getArmPosition,
  getOutwardPosition,
  normalizePosition,
  POSITION_COUNT,
  type Arm,
  type Pose,
  type Position,
} from '@/domain/signals/pose';
import { sendStrings } from '@/strings/send';
import { signalStrings } from '@/strings/signals';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ArmAdjusterProps = {
  arm: Arm;
  pose: Pose;
  isDisabled: boolean;
  onMove: (arm: Arm, position: Position) => void;
};

/** An invisible control with which a screen reader raises or lowers one arm. */
export function ArmAdjuster({ arm, pose, isDisabled, onMove }: ArmAdjusterProps): ReactElement {
  function adjustArm({ nativeEvent }: AccessibilityActionEvent): void {
    const outwardStep = nativeEvent.actionName === 'increment' ? 1 : -1;
    const clockwiseStep = arm === 'right' ? outwardStep : -outwardStep;
    onMove(arm, normalizePosition(getArmPosition(pose, arm) + clockwiseStep));
  }

  return (
    <View
      accessible
      // iOS does not make `role="slider"` adjustable.
      accessibilityRole="adjustable"
      aria-label={sendStrings.armNames[arm]}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={POSITION_COUNT - 1}
      aria-valuenow={getOutwardPosition(pose, arm)}
      aria-valuetext={signalStrings.getPositionName(pose, arm)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjustArm}
      className="flex-1"
    />
  );
}
