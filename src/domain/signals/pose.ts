/** 45° steps, clockwise as the reader sees them: 0 down, 2 the reader's left, 4 up, 6 right. */
export type Position = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** The signaller's own right or left arm. */
export type Arm = 'right' | 'left';

export type Pose = { readonly rightPos: Position; readonly leftPos: Position };

/** `front` is the reader's view. `back` shows the signaller from behind. */
export type Viewpoint = 'front' | 'back';

export const ARMS: readonly Arm[] = ['right', 'left'];
export const POSITIONS: readonly Position[] = [0, 1, 2, 3, 4, 5, 6, 7];
export const POSITION_COUNT = 8;
export const DEGREES_PER_POSITION = 45;
export const REST_POSE: Pose = { rightPos: 0, leftPos: 0 };
export const VICTORY_POSE: Pose = { rightPos: 3, leftPos: 5 };

/** Wraps any integer number of steps into 0–7. */
export function normalizePosition(steps: number): Position {
  return (((steps % POSITION_COUNT) + POSITION_COUNT) % POSITION_COUNT) as Position;
}

function mirrorPosition(position: Position): Position {
  return normalizePosition(-position);
}

export function getArmPosition(pose: Pose, arm: Arm): Position {
  return arm === 'right' ? pose.rightPos : pose.leftPos;
}

export function setArmPosition(pose: Pose, arm: Arm, position: Position): Pose {
  return arm === 'right' ? { ...pose, rightPos: position } : { ...pose, leftPos: position };
}

/** Counts steps from down through the arm's own side: 2 is outward, and 5–7 cross the body. */
export function getOutwardPosition(pose: Pose, arm: Arm): Position {
  return arm === 'right' ? pose.rightPos : mirrorPosition(pose.leftPos);
}

/** Converts between a pose position and a screen position. The conversion is its own inverse. */
export function projectPosition(position: Position, viewpoint: Viewpoint): Position {
  return viewpoint === 'front' ? position : mirrorPosition(position);
}

/** Returns the number of steps on the shorter route between two positions, 0–4. */
export function getPositionDistance(first: Position, second: Position): number {
  return Math.min(normalizePosition(first - second), normalizePosition(second - first));
}

/**
 * Returns the signed steps of the shortest route between two outward positions. A half turn goes
 * through the arm's own side, or through down when it starts horizontal.
 */
export function getTransitionSteps(from: Position, to: Position): number {
  const halfTurn = POSITION_COUNT / 2;
  const steps = normalizePosition(to - from);
  if (steps === halfTurn) return from >= 2 && from <= 5 ? -halfTurn : halfTurn;
  return steps < halfTurn ? steps : steps - POSITION_COUNT;
}

/** Returns the fewest steps that turn one pose into the other, with either arm at either position. */
function getPoseDistance(first: Pose, second: Pose): number {
  return Math.min(
    getPositionDistance(first.rightPos, second.rightPos) +
      getPositionDistance(first.leftPos, second.leftPos),
    getPositionDistance(first.rightPos, second.leftPos) +
      getPositionDistance(first.leftPos, second.rightPos),
  );
}

/** Compares poses as unordered pairs: a reader sees two flags, whichever arm holds them. */
export function isSamePose(first: Pose, second: Pose): boolean {
  return getPoseDistance(first, second) === 0;
}

export function isMirrorPose(first: Pose, second: Pose): boolean {
  return isSamePose(first, {
    rightPos: mirrorPosition(second.leftPos),
    leftPos: mirrorPosition(second.rightPos),
  });
}

/** Two different poses are similar when they are mirror images or one step of one flag apart. */
export function isSimilarPose(first: Pose, second: Pose): boolean {
  const distance = getPoseDistance(first, second);
  return distance === 1 || (distance > 0 && isMirrorPose(first, second));
}
