import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { getLessonProgress } from '@/domain/lessons/lessonProgress';
import { FINAL_LESSON_NUMBER } from '@/domain/lessons/lessons';
import { isCorrectAnswer, type Answer } from '@/domain/quiz/question';
import { createScore, isPassingScore } from '@/domain/quiz/score';
import { useProgress } from '@/state/progressContext';
import { lessonStrings } from '@/strings/lessons';
import { quizStrings } from '@/strings/quiz';

import { QuizResultView } from './QuizResultView';

type LessonResultViewProps = {
  lessonNumber: number;
  answers: readonly Answer[];
  /** Whether the lesson was completed before this quiz. */
  isReplay: boolean;
  onRetry: () => void;
};

function getResultTexts(
  lessonNumber: number,
  isPassed: boolean,
  isReplay: boolean,
): { title: string; description: string } {
  const { results } = quizStrings;
  if (!isPassed) return isReplay ? results.failedReplay : results.failed;
  if (isReplay) return results.passedReplay;
  if (lessonNumber === FINAL_LESSON_NUMBER) return results.courseComplete;
  return quizStrings.formatUnlockedResult(lessonNumber + 1);
}

export function LessonResultView({
  lessonNumber,
  answers,
  isReplay,
  onRetry,
}: LessonResultViewProps): ReactElement {
  const isPassed = isPassingScore(createScore(answers.map(isCorrectAnswer)));
  const isNextLessonLocked = useProgress(
    (state) => getLessonProgress(state.lessonProgress, lessonNumber + 1).status === 'locked',
  );
  const hasNextLesson = lessonNumber !== FINAL_LESSON_NUMBER;

  return (
    <QuizResultView
      headerTitle={quizStrings.formatTitle(lessonNumber)}
      answers={answers}
      {...getResultTexts(lessonNumber, isPassed, isReplay)}
    >
      {hasNextLesson && (
        <Button
          label={quizStrings.nextLesson}
          variant={isPassed ? 'primary' : 'outline'}
          trailingIcon={isNextLessonLocked ? 'locked' : 'next'}
          isDisabled={isNextLessonLocked}
          onPress={() => router.replace(`/lessons/${lessonNumber + 1}`)}
        />
      )}
      <Row>
        <Button
          label={quizStrings.retry}
          variant={isPassed ? 'outline' : 'primary'}
          icon="replay"
          onPress={onRetry}
        />
        <Button
          label={lessonStrings.title}
          variant={isPassed && !hasNextLesson ? 'primary' : 'outline'}
          icon="lessons"
          onPress={() => router.dismissTo('/lessons')}
        />
      </Row>
    </QuizResultView>
  );
}
