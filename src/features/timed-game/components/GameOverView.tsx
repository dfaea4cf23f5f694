import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Confetti } from '@/components/common/Confetti';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StatCard } from '@/components/common/StatCard';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { SignalComparison } from '@/components/signaller/SignalComparison';
import { Stage } from '@/components/signaller/Stage';
import type { TimedGame, TimedGameEnding } from '@/domain/games/timedGame';
import { isNewBestScore, type GameRecord } from '@/domain/records/records';
import { REST_POSE, VICTORY_POSE } from '@/domain/signals/pose';
import { goHome } from '@/hooks/navigation';
import { useTapGuard } from '@/hooks/useTapGuard';
import { commonStrings } from '@/strings/common';
import { timedGameStrings } from '@/strings/games';
import { quizStrings } from '@/strings/quiz';
import { usePageLayout } from '@/theme/usePageLayout';

const BANNER_INSET = 16;

function NewBestBanner(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5 rounded-full bg-highlight px-4 py-1.5">
      <Icon name="best" tone="ink" />
      <Text variant="fixedLabel" tone="ink">
        {timedGameStrings.newBest}
      </Text>
    </View>
  );
}

type GameOverViewProps = {
  game: TimedGame;
  ending: TimedGameEnding;
  previousRecord: GameRecord;
  onRestart: () => void;
};

export function GameOverView({
  game: { score, question, answeredQuestion },
  ending,
  previousRecord,
  onRestart,
}: GameOverViewProps): ReactElement {
  const { isGuardActive, guardProps } = useTapGuard();
  const { isShortWindow } = usePageLayout();
  const isNewBest = isNewBestScore(previousRecord, score);
  const endingTitle = timedGameStrings.endingTitles[ending.reason];
  const pickedSignal = ending.reason === 'wrongAnswer' ? ending.pickedSignal : undefined;
  // A run that is ended between two questions was last answered correctly.
  const captionWithoutMistake = answeredQuestion
    ? quizStrings.correctOption
    : timedGameStrings.noAnswer;

  useAnnouncement(timedGameStrings.formatResult(endingTitle, score, isNewBest));

  return (
    <Screen
      {...guardProps}
      header={
        <ScreenHeader
          title={endingTitle}
          subtitle={timedGameStrings.title}
          exitIcon="close"
          isExitDisabled={isGuardActive}
          onExit={goHome}
        />
      }
      stage={
        isShortWindow ? undefined : (
          <Stage
            pose={isNewBest ? VICTORY_POSE : REST_POSE}
            initialPose={question.signal}
            topInset={isNewBest ? BANNER_INSET : 0}
            topStart={isNewBest && <NewBestBanner />}
          />
        )
      }
      footer={
        <>
          <Button
            label={timedGameStrings.playAgain}
            icon="play"
            isDisabled={isGuardActive}
            onPress={onRestart}
          />
          <Button
            label={commonStrings.home}
            variant="outline"
            icon="home"
            isDisabled={isGuardActive}
            onPress={goHome}
          />
        </>
      }
      overlay={isNewBest && <Confetti />}
    >
      {isShortWindow && isNewBest && <NewBestBanner />}
      <Row>
        <StatCard
          label={timedGameStrings.score}
          value={String(score)}
          icon="score"
          accent="primary"
        />
        <StatCard
          label={timedGameStrings.bestScore}
          value={String(Math.max(score, previousRecord.bestScore))}
          icon="best"
          accent="warning"
        />
      </Row>
      <Card title={timedGameStrings.lastSignal} className="gap-2 p-3">
        <SignalComparison
          signal={(answeredQuestion ?? question).signal}
          caption={pickedSignal ? quizStrings.youPicked : captionWithoutMistake}
          otherSignal={pickedSignal}
        />
      </Card>
    </Screen>
  );
}
