import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ResultSummary } from '@/components/quiz/ResultSummary';
import { isCorrectAnswer, type Answer } from '@/domain/quiz/question';
import { createScore } from '@/domain/quiz/score';
import { goBack } from '@/hooks/navigation';
import { quizStrings } from '@/strings/quiz';

type QuizResultViewProps = {
  headerTitle: string;
  title: string;
  description: string;
  answers: readonly Answer[];
  /** The buttons. */
  children: ReactNode;
};

export function QuizResultView({
  headerTitle,
  title,
  description,
  answers,
  children,
}: QuizResultViewProps): ReactElement {
  const mistakes = answers
    .filter((answer) => !isCorrectAnswer(answer))
    .map(({ signal, pickedSignal }) => ({
      signal,
      caption: quizStrings.youPicked,
      otherSignal: pickedSignal,
    }));

  return (
    <Screen
      header={<ScreenHeader title={headerTitle} exitIcon="close" onExit={goBack} />}
      footer={children}
    >
      <ResultSummary
        score={createScore(answers.map(isCorrectAnswer))}
        title={title}
        description={description}
        mistakes={mistakes}
      />
    </Screen>
  );
}
