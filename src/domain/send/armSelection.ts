import {
  DEGREES_PER_POSITION,
  getPositionDistance,
  normalizePosition,
  projectPosition,
  type Arm,
  type Pose,
  type Position,
  type Viewpoint,
} from '../signals/pose';

/** An offset from the midpoint of the shoulders, in screen axes: x right, y down. */
export type Offset = { readonly x: number; readonly y: number };

/** Returns the pose position that is nearest to the direction of `offset`. */
export function getPositionAtOffset({ x, y }: Offset, viewpoint: Viewpoint): Position {
  const degrees = (Math.atan2(-x, y) * 180) / Math.PI;
  return projectPosition(normalizePosition(Math.round(degrees / DEGREES_PER_POSITION)), viewpoint);
}

/** A tap moves the arm on that side. Up and down have no side and move `lastMovedArm`. */
export function getTappedArm(position: Position, lastMovedArm: Arm): Arm {
  if (position === 0 || position === 4) return lastMovedArm;
  return position < 4 ? 'right' : 'left';
}

/** A drag moves the flag nearest to `offset`. On a tie it moves the arm on that side of the body. */
export function getDraggedArm(pose: Pose, offset: Offset, viewpoint: Viewpoint): Arm {
  const position = getPositionAtOffset(offset, viewpoint);
  const rightDistance = getPositionDistance(pose.rightPos, position);
  const leftDistance = getPositionDistance(pose.leftPos, position);
  if (rightDistance !== leftDistance) return rightDistance < leftDistance ? 'right' : 'left';

  const isOnRightArmSide = viewpoint === 'front' ? offset.x < 0 : offset.x > 0;
  return isOnRightArmSide ? 'right' : 'left';
}
