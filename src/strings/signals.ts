import {
  getOutwardPosition,
  isSamePose,
  REST_POSE,
  type Arm,
  type Pose,
  type Viewpoint,
} from '@/domain/signals/pose';
import type { Signal } from '@/domain/signals/signals';
import type { Token } from '@/domain/transmission/encodeMessage';

/** Indexed by outward position. */
const POSITION_NAMES = [
  'down',
  'low',
  'out',
  'high',
  'up',
  'high across',
  'across',
  'low across',
] as const;

function getPositionName(pose: Pose, arm: Arm): string {
  return POSITION_NAMES[getOutwardPosition(pose, arm)];
}

const MEANINGS = {
  number: 'Sent after NUM. A closing J switches back to letters.',
  NUM: 'Numbers follow (A–I are 1–9, K is 0). A closing J switches back to letters.',
  CANCEL: 'Ignore the signal that was just sent.',
  lettersFollow: 'The J pose ends a number. What comes next is letters again.',
  rest: 'Both flags down, between letters. A longer rest is a gap between words.',
};

export const signalStrings = {
  meanings: MEANINGS,
  numberBadge: 'NUM',
  viewpointLabel: 'View',
  viewpointNames: { back: 'Your view', front: 'Reader’s view' } satisfies Record<Viewpoint, string>,
  /** The labels of the screen's left and right side. */
  sideLabels: {
    front: ['Signaller’s right', 'Signaller’s left'],
    back: ['Your left', 'Your right'],
  } satisfies Record<Viewpoint, string[]>,
  getPositionName,

  describeArms: (pose: Pose): string =>
    `Right arm ${getPositionName(pose, 'right')}, left arm ${getPositionName(pose, 'left')}`,

  describeFigure: (pose: Pose): string =>
    `Signaller: right flag ${getPositionName(pose, 'right')}, left flag ${getPositionName(pose, 'left')}`,

  /** Short enough to be spoken while a pose is held. The rest between poses is silent. */
  getPlaybackAnnouncement: (pose: Pose): string | undefined =>
    isSamePose(pose, REST_POSE)
      ? undefined
      : `Right ${getPositionName(pose, 'right')}, left ${getPositionName(pose, 'left')}`,

  /** Returns what a digit or a control signal means. A letter needs no explanation. */
  getMeaning({ id, kind }: Signal): string | undefined {
    if (id === 'NUM' || id === 'CANCEL') return MEANINGS[id];
    return kind === 'number' ? MEANINGS.number : undefined;
  },

  getTokenLabel: (token: Token): string => (token.type === 'wordGap' ? 'Gap' : token.signal.id),

  tokenCaptions: {
    character: undefined,
    numberStart: 'numbers',
    numberEnd: 'letters',
    wordGap: undefined,
  } satisfies Record<Token['type'], string | undefined>,

  describeToken(token: Token): string {
    if (token.type === 'wordGap') return 'Word gap';
    if (token.type === 'numberStart') return 'NUM, numbers follow';
    return token.type === 'numberEnd' ? 'J, letters follow' : token.signal.id;
  },
};
