import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { getLearnedSignals } from '@/domain/lessons/lessonProgress';
import { createReviewQuiz } from '@/domain/quiz/createQuiz';
import { countSignalsAtLevel } from '@/domain/records/charStats';
import { goBack } from '@/hooks/navigation';
import { useRestartKey } from '@/hooks/useRestartKey';
import { useProgress } from '@/state/progressContext';
import { quizStrings } from '@/strings/quiz';

import { QuestionView } from '../components/QuestionView';
import { QuizResultView } from '../components/QuizResultView';
import { useQuiz } from '../hooks/useQuiz';

function ReviewQuiz({ onRestart }: { onRestart: () => void }): ReactElement {
  const weakCount = useProgress((state) => countSignalsAtLevel(state.charStats, 'weak'));
  const quiz = useQuiz(({ lessonProgress, charStats }, random) =>
    createReviewQuiz(getLearnedSignals(lessonProgress), charStats, random),
  );

  if (quiz.questionIndex < quiz.questions.length) {
    return <QuestionView title={quizStrings.reviewTitle} quiz={quiz} />;
  }
  return (
    <QuizResultView
      headerTitle={quizStrings.reviewTitle}
      title={quizStrings.reviewDoneTitle}
      description={quizStrings.formatWeakCount(weakCount)}
      answers={quiz.answers}
    >
      <Row>
        <Button
          label={quizStrings.reviewAgain}
          variant={weakCount > 0 ? 'primary' : 'outline'}
          onPress={onRestart}
        />
        <Button
          label={quizStrings.done}
          variant={weakCount > 0 ? 'outline' : 'primary'}
          onPress={goBack}
        />
      </Row>
    </QuizResultView>
  );
}

export function ReviewScreen(): ReactElement {
  const [quizKey, restartQuiz] = useRestartKey();
  return <ReviewQuiz key={quizKey} onRestart={restartQuiz} />;
}
