import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StepBar } from '@/components/common/StepBar';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { SignalSummary } from '@/components/signaller/SignalSummary';
import { createRange, getItemAt } from '@/domain/collections';
import { canSkipToQuiz, getInitialCardIndex } from '@/domain/lessons/lessonProgress';
import type { Lesson } from '@/domain/lessons/lessons';
import { getSignal } from '@/domain/signals/signals';
import { goBack } from '@/hooks/navigation';
import { useProgress } from '@/state/progressContext';
import { commonStrings } from '@/strings/common';
import { lessonStrings } from '@/strings/lessons';
import { signalStrings } from '@/strings/signals';

import { LessonStage } from '../components/LessonStage';
import { SwipeArea } from '../components/SwipeArea';

export function LessonScreen({ lesson }: { lesson: Lesson }): ReactElement {
  const rows = useProgress((state) => state.lessonProgress);
  const isHintVisible = useProgress((state) => state.appSettings.hints);
  const saveCardIndex = useProgress((state) => state.saveCardIndex);
  const [cardIndex, setCardIndex] = useState(() => getInitialCardIndex(rows, lesson.number));
  const cardCount = lesson.chars.length;
  const isLastCard = cardIndex === cardCount - 1;
  const signal = getSignal(getItemAt(lesson.chars, cardIndex));

  useAnnouncement(`${signal.id}. ${signalStrings.describeArms(signal)}`);

  function moveCard(indexOffset: 1 | -1): void {
    const nextIndex = cardIndex + indexOffset;
    if (nextIndex < 0 || nextIndex >= cardCount) return;
    setCardIndex(nextIndex);
    saveCardIndex(lesson.number, nextIndex);
  }

  function startQuiz(): void {
    router.replace(`/lessons/${lesson.number}/quiz`);
  }

  return (
    <Screen
      scrollResetKey={cardIndex}
      header={
        <>
          <ScreenHeader
            title={lessonStrings.formatLessonTitle(lesson)}
            subtitle={lessonStrings.formatCardPosition(cardIndex, cardCount)}
            exitIcon="back"
            onExit={goBack}
          />
          <StepBar stepCount={cardCount} states={createRange(cardIndex + 1).map(() => 'visited')} />
        </>
      }
      stage={
        <SwipeArea onSwipe={moveCard} className="grow">
          <LessonStage
            signal={signal}
            onSkip={canSkipToQuiz(rows, lesson.number) && !isLastCard ? startQuiz : undefined}
          />
        </SwipeArea>
      }
      footer={
        <Row>
          <Button
            label={lessonStrings.previous}
            variant="outline"
            icon="previous"
            isDisabled={cardIndex === 0}
            onPress={() => moveCard(-1)}
          />
          {isLastCard ? (
            <Button label={lessonStrings.startQuiz} onPress={startQuiz} />
          ) : (
            <Button label={commonStrings.next} trailingIcon="next" onPress={() => moveCard(1)} />
          )}
        </Row>
      }
    >
      <SwipeArea onSwipe={moveCard}>
        <SignalSummary signal={signal} isHintVisible={isHintVisible} />
      </SwipeArea>
    </Screen>
  );
}
