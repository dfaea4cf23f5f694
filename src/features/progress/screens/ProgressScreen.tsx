import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StatCard } from '@/components/common/StatCard';
import { StatusScreen } from '@/components/common/StatusScreen';
import { SignalComparison } from '@/components/signaller/SignalComparison';
import { getPercentage } from '@/domain/quiz/score';
import { countSignalsAtLevel, getConfusions, getOverallScore } from '@/domain/records/charStats';
import { getSignal, SIGNALS } from '@/domain/signals/signals';
import { goBack } from '@/hooks/navigation';
import { useProgress } from '@/state/progressContext';
import { commonStrings } from '@/strings/common';
import { progressStrings } from '@/strings/progress';

import { MasteryGrid } from '../components/MasteryGrid';
import { RecentQuizzes } from '../components/RecentQuizzes';

const VISIBLE_CONFUSION_COUNT = 3;

export function ProgressScreen(): ReactElement {
  const stats = useProgress((state) => state.charStats);
  const attempts = useProgress((state) => state.quizAttempts);
  // The cards below the first screenful render after the first paint.
  const areDetailsVisible = useDeferredValue(true, false);
  const overallScore = getOverallScore(stats);
  const header = <ScreenHeader title={progressStrings.title} exitIcon="back" onExit={goBack} />;

  if (overallScore.total === 0 && attempts.length === 0) {
    return (
      <StatusScreen
        header={header}
        pose={getSignal('Y')}
        title={progressStrings.emptyTitle}
        description={progressStrings.emptyDescription}
      >
        <Button
          label={progressStrings.emptyAction}
          icon="lessons"
          onPress={() => router.navigate('/lessons')}
        />
      </StatusScreen>
    );
  }

  const masteredScore = { correct: countSignalsAtLevel(stats, 'mastered'), total: SIGNALS.length };
  const hasWeakSignals = countSignalsAtLevel(stats, 'weak') > 0;
  const confusions = getConfusions(stats).slice(0, VISIBLE_CONFUSION_COUNT);

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={hasWeakSignals ? progressStrings.reviewWeak : progressStrings.review}
          icon="review"
          onPress={() => router.navigate('/review')}
        />
      }
    >
      <Row>
        <StatCard
          label={progressStrings.mastered}
          value={commonStrings.formatScore(masteredScore)}
          icon="mastered"
          accent="success"
        />
        <StatCard
          label={progressStrings.accuracy}
          value={commonStrings.formatPercentage(getPercentage(overallScore))}
          icon="accuracy"
          accent="primary"
        />
      </Row>
      <MasteryGrid stats={stats} />
      {areDetailsVisible && confusions.length > 0 && (
        <Card title={progressStrings.confusionsHeading}>
          {confusions.map(({ signal, pickedSignal, count }) => (
            <SignalComparison
              key={`${signal.id}/${pickedSignal.id}`}
              signal={signal}
              caption={progressStrings.formatConfusionCount(count)}
              otherSignal={pickedSignal}
            />
          ))}
        </Card>
      )}
      {areDetailsVisible && attempts.length > 0 && <RecentQuizzes attempts={attempts} />}
    </Screen>
  );
}
