import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import type { Grade } from '@/domain/practice/gradeAnswer';
import { practiceStrings } from '@/strings/practice';

/** Names the cause when a space, or the lack of one, shifted the comparison. */
function getSpaceNote(message: string, typedText: string): string | undefined {
  const surplusWordCount = typedText.split(' ').length - message.split(' ').length;
  if (surplusWordCount === 0) return undefined;
  return surplusWordCount < 0
    ? practiceStrings.missingSpaceNote
    : practiceStrings.unexpectedSpaceNote;
}

type ResultHeadingProps = { message: string; grade?: Grade };

export function ResultHeading({ message, grade }: ResultHeadingProps): ReactElement {
  const title = grade ? practiceStrings.formatScore(grade.score) : message;
  const spaceNote = grade && getSpaceNote(message, grade.typedText);
  useAnnouncement(title);

  return (
    <View className="gap-1">
      {!grade && <Text tone="textMuted">{practiceStrings.revealedTitle}</Text>}
      <Text role="heading" variant={grade ? 'title' : 'fixedTitle'}>
        {title}
      </Text>
      {grade && (
        <Text tone="textMuted">
          {practiceStrings.sentPrefix} <Text variant="bodyBold">{message}</Text> ·{' '}
          {practiceStrings.typedPrefix} <Text variant="bodyBold">{grade.typedText}</Text>
        </Text>
      )}
      {spaceNote !== undefined && <Notice text={spaceNote} accent="primary" />}
    </View>
  );
}
