import { createScore, type Score } from '../quiz/score';
import { encodeMessage, type Token } from '../transmission/encodeMessage';
import { collapseSpaces } from '../transmission/normalizeText';

export const MAX_ANSWER_LENGTH = 40;

export type Mark = 'correct' | 'wrong' | 'missing' | 'extra';

/** One cell of a result. An extra character has no `token`, and an unscored token has no `mark`. */
export type ResultCell = {
  readonly token?: Token;
  readonly mark?: Mark;
  readonly typedCharacter?: string;
};

export type Grade = {
  readonly typedText: string;
  readonly cells: readonly ResultCell[];
  readonly score: Score;
};

/** Keeps the case: changing it during input duplicates letters on Android. */
export function removeUnsupportedCharacters(input: string): string {
  return input.replace(/\s/g, ' ').replace(/[^A-Za-z0-9 ]/g, '');
}

export function normalizeAnswer(input: string): string {
  return collapseSpaces(input).toUpperCase();
}

function createExtraCells(typedText: string): ResultCell[] {
  return [...typedText.replace(/ /g, '')].map((typedCharacter) => ({
    mark: 'extra',
    typedCharacter,
  }));
}

function getCharacterMark(sentCharacter: string, typedCharacter: string): Mark {
  if (typedCharacter.trim() === '') return 'missing';
  return typedCharacter === sentCharacter ? 'correct' : 'wrong';
}

/** Compares `input` with `message` index by index. NUM, the closing J and gaps are unscored. */
export function gradeAnswer(message: string, input: string): Grade {
  const typedText = normalizeAnswer(input);
  const cells: ResultCell[] = [];
  let characterIndex = 0;

  for (const token of encodeMessage(message)) {
    const typedCharacter = typedText.charAt(characterIndex);
    if (token.type === 'character') {
      cells.push({
        token,
        mark: getCharacterMark(token.signal.id, typedCharacter),
        typedCharacter,
      });
      characterIndex += 1;
    } else if (token.type === 'wordGap') {
      cells.push(...createExtraCells(typedCharacter), { token });
      characterIndex += 1;
    } else {
      cells.push({ token });
    }
  }
  cells.push(...createExtraCells(typedText.slice(characterIndex)));

  const scoredCells = cells.filter((cell) => cell.mark !== undefined);
  return {
    typedText,
    cells,
    score: createScore(scoredCells.map((cell) => cell.mark === 'correct')),
  };
}
