import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { SignalThumbnail } from '@/components/signaller/SignalThumbnail';
import { TokenLabel } from '@/components/signaller/TokenLabel';
import type { Mark, ResultCell } from '@/domain/practice/gradeAnswer';
import { getSignal } from '@/domain/signals/signals';
import { getTokenPose, type Token } from '@/domain/transmission/encodeMessage';
import { practiceStrings } from '@/strings/practice';
import { signalStrings } from '@/strings/signals';

const MARK_CLASS_NAMES: Record<Mark | 'unscored', string> = {
  correct: 'bg-successTint',
  wrong: 'bg-dangerTint',
  missing: 'bg-dangerTint',
  extra: 'bg-dangerTint',
  unscored: 'bg-surface',
};

/** An extra character was never sent, so its cell shows the signal that was typed. */
function getDisplayedToken({ token, typedCharacter = '' }: ResultCell): Token {
  return token ?? { type: 'character', signal: getSignal(typedCharacter) };
}

function describeCell(cell: ResultCell): string {
  const { mark, typedCharacter = '' } = cell;
  return [
    signalStrings.describeToken(getDisplayedToken(cell)),
    mark && practiceStrings.markNames[mark],
    mark === 'wrong' && practiceStrings.formatTypedCharacter(typedCharacter),
  ]
    .filter(Boolean)
    .join(', ');
}

function MarkLabel({
  mark,
  typedCharacter,
}: {
  mark: Mark;
  typedCharacter?: string;
}): ReactElement {
  if (mark === 'correct') return <Icon name="correct" tone="success" size={18} />;

  return (
    <View className="flex-row items-center gap-0.5">
      {mark === 'wrong' && <Icon name="wrong" tone="danger" size={16} />}
      <Text variant="fixedCaptionBold" tone="danger">
        {mark === 'wrong' ? typedCharacter : practiceStrings.markNames[mark]}
      </Text>
    </View>
  );
}

type ResultCellViewProps = { cell: ResultCell; isPlaying: boolean };

export const ResultCellView = memo(function ResultCellView({
  cell,
  isPlaying,
}: ResultCellViewProps): ReactElement {
  const token = getDisplayedToken(cell);
  const caption = signalStrings.tokenCaptions[token.type];
  const borderClassName = isPlaying ? 'border-primary' : 'border-transparent';

  return (
    <View
      accessible
      role="group"
      aria-label={describeCell(cell)}
      className={`grow items-center rounded-control border-2 p-0.5 pb-1 ${borderClassName} ${MARK_CLASS_NAMES[cell.mark ?? 'unscored']}`}
    >
      <View className="mb-0.5 self-stretch overflow-hidden rounded-chip">
        <SignalThumbnail pose={getTokenPose(token)} />
      </View>
      <TokenLabel token={token} />
      {cell.mark && <MarkLabel mark={cell.mark} typedCharacter={cell.typedCharacter} />}
      {caption !== undefined && (
        <Text variant="fixedCaption" tone="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
});
