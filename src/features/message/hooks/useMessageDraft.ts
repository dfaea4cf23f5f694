import { useMemo, useState } from 'react';

import { encodeMessage, type Token } from '@/domain/transmission/encodeMessage';
import {
  countCharacters,
  MAX_MESSAGE_LENGTH,
  normalizeText,
} from '@/domain/transmission/normalizeText';

export type MessageDraft = {
  input: string;
  length: number;
  /** The length of the last edit, if it was refused for exceeding the limit. */
  refusedLength: number | null;
  unsupportedCharacters: readonly string[];
  tokens: readonly Token[];
  changeInput: (input: string) => void;
};

/** Holds the typed message in memory. It is never stored. */
export function useMessageDraft(): MessageDraft {
  const [{ input, length }, setAcceptedEdit] = useState({ input: '', length: 0 });
  const [refusedLength, setRefusedLength] = useState<number | null>(null);
  const { text, unsupportedCharacters } = useMemo(() => normalizeText(input), [input]);
  const tokens = useMemo(() => encodeMessage(text), [text]);

  function changeInput(nextInput: string): void {
    const nextLength = countCharacters(nextInput);
    const isTooLong = nextLength > MAX_MESSAGE_LENGTH;
    setRefusedLength(isTooLong ? nextLength : null);
    if (!isTooLong) setAcceptedEdit({ input: nextInput, length: nextLength });
  }

  return { input, length, refusedLength, unsupportedCharacters, tokens, changeInput };
}
