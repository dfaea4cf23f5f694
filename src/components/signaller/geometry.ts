import type { Arm, Viewpoint } from '@/domain/signals/pose';

// All lengths are in artwork units. An arm's angle is its outward angle: 0° down, 90° away from
// the body, 180° up, and above 180° across the body.

export const ARTWORK_SIZE = 420;
export const CENTER_X = ARTWORK_SIZE / 2;
export const SHOULDER_Y = 200;
export const SHOULDER_OFFSET_X = 27;
/** Extent of the arm artwork from its pivot, staff and cloth included. */
export const ARM_LENGTH = 180;
export const ARM_HALF_WIDTH = 60;

/** Offset from the shoulder to the pivot of an arm that reaches across the chest. */
export const CROSSING_OFFSET = { x: 36, y: 12 };

/** 1 for the arm on the screen's left, which the artwork depicts, and -1 for its mirror image. */
type Side = 1 | -1;

export function getArmSide(arm: Arm, viewpoint: Viewpoint): Side {
  return (arm === 'right') === (viewpoint === 'front') ? 1 : -1;
}

export type ArmPlacement = {
  /** Offset of the pivot from the midpoint of the shoulders. */
  x: number;
  y: number;
  /** Clockwise on the screen, with 0 pointing down. */
  rotationDegrees: number;
  clothScaleX: number;
  /** 0 when the arm turns about its shoulder, 1 when it turns about the far side of the chest. */
  crossingFraction: number;
};

/** Rises from 0 at `start` to 1 at `end`, and is clamped outside that range. */
function getRampValue(value: number, start: number, end: number): number {
  'worklet';
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}

/**
 * A raised arm that crosses the body would pass behind the face. Its pivot moves across the chest
 * instead, so the whole arm stays visible at its exact angle.
 */
export function getArmPlacement(outwardDegrees: number, side: Side): ArmPlacement {
  'worklet';
  const angle = ((outwardDegrees % 360) + 360) % 360;
  const crossingFraction = getRampValue(angle, 180, 225) - getRampValue(angle, 270, 315);
  // The cloth hangs below the staff, so it flips while the arm is across the body.
  const flipFraction = getRampValue(angle, 180, 210) - getRampValue(angle, 330, 360);

  return {
    x: side * (CROSSING_OFFSET.x * crossingFraction - SHOULDER_OFFSET_X),
    y: CROSSING_OFFSET.y * crossingFraction,
    rotationDegrees: side * angle,
    clothScaleX: side * (1 - 2 * flipFraction),
    crossingFraction,
  };
}
