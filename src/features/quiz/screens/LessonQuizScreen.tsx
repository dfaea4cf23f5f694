import { useState, type ReactElement } from 'react';

import { getLessonProgress } from '@/domain/lessons/lessonProgress';
import type { Lesson } from '@/domain/lessons/lessons';
import { createQuiz } from '@/domain/quiz/createQuiz';
import { useRestartKey } from '@/hooks/useRestartKey';
import { useProgressStore } from '@/state/progressContext';
import { quizStrings } from '@/strings/quiz';

import { LessonResultView } from '../components/LessonResultView';
import { QuestionView } from '../components/QuestionView';
import { useQuiz } from '../hooks/useQuiz';

function LessonQuiz({ lesson, onRetry }: { lesson: Lesson; onRetry: () => void }): ReactElement {
  const { lessonProgress, recordQuizResult } = useProgressStore().getState();
  const [isReplay] = useState(
    () => getLessonProgress(lessonProgress, lesson.number).status === 'completed',
  );
  const quiz = useQuiz(
    ({ charStats }, random) => createQuiz(lesson, charStats, random),
    (score) => recordQuizResult(lesson.number, score),
  );

  if (quiz.questionIndex < quiz.questions.length) {
    return <QuestionView title={quizStrings.formatTitle(lesson.number)} quiz={quiz} />;
  }
  return (
    <LessonResultView
      lessonNumber={lesson.number}
      answers={quiz.answers}
      isReplay={isReplay}
      onRetry={onRetry}
    />
  );
}

export function LessonQuizScreen({ lesson }: { lesson: Lesson }): ReactElement {
  const [quizKey, restartQuiz] = useRestartKey();
  return <LessonQuiz key={quizKey} lesson={lesson} onRetry={restartQuiz} />;
}
