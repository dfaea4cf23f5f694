import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isPassingScore, type Score } from '@/domain/quiz/score';
import { REST_POSE, VICTORY_POSE } from '@/domain/signals/pose';
import { commonStrings } from '@/strings/common';
import { quizStrings } from '@/strings/quiz';

import { Card } from '../common/Card';
import { Confetti } from '../common/Confetti';
import { Text } from '../common/Text';
import { useAnnouncement } from '../common/useAnnouncement';
import { SignalComparison, type SignalComparisonProps } from '../signaller/SignalComparison';
import { Stage } from '../signaller/Stage';
import { ScoreRing } from './ScoreRing';

const MIN_STAGE_HEIGHT = 120;

type ResultSummaryProps = {
  score: Score;
  title: string;
  description: string;
  mistakes: readonly SignalComparisonProps[];
};

/** The body of a result screen: the score, then each distinct mistake or a cheering figure. */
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
      {mistakes.length === 0 ? (
        <Stage pose={VICTORY_POSE} initialPose={REST_POSE} minHeight={MIN_STAGE_HEIGHT} />
      ) : (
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
