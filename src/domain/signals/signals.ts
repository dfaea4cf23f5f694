import { HINTS } from './hints';
import { isSimilarPose, type Pose, type Position } from './pose';

/** Each value is `[rightPos, leftPos]`. */
const POSITIONS_BY_ID = {
  A: [1, 0],
  B: [2, 0],
  C: [3, 0],
  D: [4, 0],
  E: [0, 5],
  F: [0, 6],
  G: [0, 7],
  H: [2, 1],
  I: [3, 1],
  J: [4, 6],
  K: [1, 4],
  L: [1, 5],
  M: [1, 6],
  N: [1, 7],
  O: [2, 3],
  P: [2, 4],
  Q: [2, 5],
  R: [2, 6],
  S: [2, 7],
  T: [3, 4],
  U: [3, 5],
  V: [4, 7],
  W: [5, 6],
  X: [5, 7],
  Y: [3, 6],
  Z: [7, 6],
  NUM: [4, 5],
  CANCEL: [3, 7],
} as const satisfies Record<string, readonly [Position, Position]>;

/** Each digit with the letter whose pose it shares. 0 skips J, which closes a number. */
const DIGIT_LETTER_PAIRS = [
  ['1', 'A'],
  ['2', 'B'],
  ['3', 'C'],
  ['4', 'D'],
  ['5', 'E'],
  ['6', 'F'],
  ['7', 'G'],
  ['8', 'H'],
  ['9', 'I'],
  ['0', 'K'],
] as const;

type PoseId = keyof typeof POSITIONS_BY_ID;
export type SignalId = PoseId | (typeof DIGIT_LETTER_PAIRS)[number][0];
export type SignalKind = 'letter' | 'number' | 'control';
export type Signal = Pose & {
  readonly id: SignalId;
  readonly kind: SignalKind;
  readonly hint: string;
};

const CONTROL_IDS: readonly PoseId[] = ['NUM', 'CANCEL'];

function createSignal(id: SignalId, kind: SignalKind, poseId: PoseId): Signal {
  const [rightPos, leftPos] = POSITIONS_BY_ID[poseId];
  return { id, kind, rightPos, leftPos, hint: HINTS[id] };
}

export const LETTERS: readonly Signal[] = (Object.keys(POSITIONS_BY_ID) as PoseId[])
  .filter((id) => !CONTROL_IDS.includes(id))
  .map((id) => createSignal(id, 'letter', id));

export const DIGITS: readonly Signal[] = DIGIT_LETTER_PAIRS.map(([id, letterId]) =>
  createSignal(id, 'number', letterId),
);

export const SIGNALS: readonly Signal[] = [
  ...LETTERS,
  ...DIGITS,
  ...CONTROL_IDS.map((id) => createSignal(id, 'control', id)),
];

const SIGNALS_BY_ID = new Map<string, Signal>(SIGNALS.map((signal) => [signal.id, signal]));

export function isSignalId(id: string): id is SignalId {
  return SIGNALS_BY_ID.has(id);
}

export function getSignal(id: string): Signal {
  const signal = SIGNALS_BY_ID.get(id);
  if (!signal) throw new RangeError(`no signal has the id "${id}"`);
  return signal;
}

/**
 * Returns the signals that a reader must tell apart from `signal`: the digits for a digit, and the
 * letters and control signals otherwise. Poses are unique within the result.
 */
export function getAlternativeSignals(signal: Signal): Signal[] {
  const isDigit = signal.kind === 'number';
  return SIGNALS.filter((other) => other !== signal && (other.kind === 'number') === isDigit);
}

export function getSimilarSignals(signal: Signal): Signal[] {
  return getAlternativeSignals(signal).filter((other) => isSimilarPose(signal, other));
}
