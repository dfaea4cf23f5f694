import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isPassingScore, type Score } from '@/domain/quiz/score';
import { commonStrings } from '@/strings/common';
import { quizStrings } from '@/strings/quiz';

import { Card } from '../common/Card';
import { Confetti } from '../common/Confetti';
import { Text } from '../common/Text';
import { useAnnouncement } from '../common/useAnnouncement';
import { SignalComparison, type SignalComparisonProps } from '../signaller/SignalComparison';
import { ScoreRing } from './ScoreRing';

type ResultSummaryProps = {
  score: Score;
  title: string;
  description: string;
  mistakes: readonly SignalComparisonProps[];
};

/** The body of a result screen: the score, and each distinct mistake once. */
export function ResultSummary({
  score,
  title,
  description,
  mistakes,
}: ResultSummaryProps): ReactElement {
  useAnnouncement(`${commonStrings.formatScore(score)}. ${title} ${description}`);

  const mistakesByKey = new Map(
    mistakes.map((mistake) => [`${mistake.signal.id}/${mistake.otherSignal?.id}`, mistake]),
  );

  return (
    <View className="grow justify-center gap-4">
      <View className="items-center gap-2">
        <ScoreRing score={score} />
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text tone="textMuted" className="text-center">
          {description}
        </Text>
      </View>
      {mistakes.length > 0 && (
        <Card title={quizStrings.missedHeading}>
          {[...mistakesByKey].map(([key, mistake]) => (
            <SignalComparison key={key} {...mistake} />
          ))}
        </Card>
      )}
      {isPassingScore(score) && <Confetti />}
    </View>
  );
}
