import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { ARTWORK_SIZE, CENTER_X, SHOULDER_Y } from '@/components/signaller/geometry';
import { PositionMarkers } from '@/components/signaller/PositionMarkers';
import {
  getDraggedArm,
  getPositionAtOffset,
  getTappedArm,
  type Offset,
} from '@/domain/send/armSelection';
import type { Arm, Viewpoint } from '@/domain/signals/pose';

import type { SendState } from '../sendStore';
import { ArmAdjuster } from './ArmAdjuster';

const MIN_DRAG_DISTANCE = 6;
const MAX_TAP_DURATION_MS = 10_000;
const MARKER_RADIUS = 9;
/** The arms from the screen's left to its right. */
const ARM_ORDER: Record<Viewpoint, readonly Arm[]> = {
  front: ['right', 'left'],
  back: ['left', 'right'],
};

type FlagPadProps = { send: SendState; viewpoint: Viewpoint; figureSize: number };

/** Covers the figure and turns drags, taps and screen reader actions into arm movements. */
export function FlagPad({ send, viewpoint, figureSize }: FlagPadProps): ReactElement {
  const { pose, phase, lastMovedArm, moveArm } = send;
  const draggedArm = useRef<Arm>('right');
  const scale = figureSize / ARTWORK_SIZE;

  function getOffset({ x, y }: Offset): Offset {
    return { x: x - CENTER_X * scale, y: y - SHOULDER_Y * scale };
  }

  function selectDraggedArm(point: Offset): void {
    draggedArm.current = getDraggedArm(pose, getOffset(point), viewpoint);
  }

  function dragArm(point: Offset): void {
    moveArm(draggedArm.current, getPositionAtOffset(getOffset(point), viewpoint));
  }

  function moveTappedArm(point: Offset): void {
    const position = getPositionAtOffset(getOffset(point), viewpoint);
    moveArm(getTappedArm(position, lastMovedArm), position);
  }

  const dragGesture = usePanGesture({
    testID: 'flag-drag',
    disableReanimated: true,
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: selectDraggedArm,
    onActivate: dragArm,
    onUpdate: dragArm,
  });
  const tapGesture = useTapGesture({
    testID: 'flag-tap',
    disableReanimated: true,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: moveTappedArm,
  });

  return (
    <GestureDetector gesture={useCompetingGestures(dragGesture, tapGesture)}>
      <View
        testID="flag-pad"
        className="flex-row"
        style={{ width: figureSize, height: figureSize, direction: 'ltr' }}
      >
        {phase === 'posing' && <PositionMarkers radius={MARKER_RADIUS} />}
        {ARM_ORDER[viewpoint].map((arm) => (
          <ArmAdjuster
            key={arm}
            arm={arm}
            pose={pose}
            isDisabled={phase !== 'posing'}
            onMove={moveArm}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
