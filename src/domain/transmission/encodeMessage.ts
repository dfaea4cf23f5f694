import { REST_POSE, type Pose } from '../signals/pose';
import { getSignal, type Signal } from '../signals/signals';

/** One element of a transmission. Only a `character` token is typed by the reader. */
export type Token =
  | { readonly type: 'character' | 'numberStart' | 'numberEnd'; readonly signal: Signal }
  | { readonly type: 'wordGap' };

function encodeCharacter(character: string): Token {
  return character === ' '
    ? { type: 'wordGap' }
    : { type: 'character', signal: getSignal(character) };
}

/** Encodes A–Z, 0–9 and single spaces. NUM opens each run of digits and J closes it. */
export function encodeMessage(text: string): Token[] {
  const runs = text.match(/\d+|\D+/g) ?? [];
  return runs.flatMap((run): Token[] => {
    const tokens = [...run].map(encodeCharacter);
    if (!/\d/.test(run)) return tokens;
    return [
      { type: 'numberStart', signal: getSignal('NUM') },
      ...tokens,
      { type: 'numberEnd', signal: getSignal('J') },
    ];
  });
}

export function getTokenPose(token: Token | undefined): Pose {
  return !token || token.type === 'wordGap' ? REST_POSE : token.signal;
}
