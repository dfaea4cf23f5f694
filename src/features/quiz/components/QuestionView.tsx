import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StepBar } from '@/components/common/StepBar';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { AnswerGrid } from '@/components/quiz/AnswerGrid';
import { Stage } from '@/components/signaller/Stage';
import { getItemAt } from '@/domain/collections';
import { isCorrectAnswer, type Answer } from '@/domain/quiz/question';
import { REST_POSE } from '@/domain/signals/pose';
import { goBack } from '@/hooks/navigation';
import { quizStrings } from '@/strings/quiz';
import { signalStrings } from '@/strings/signals';

import type { QuizState } from '../quizStore';

function getFeedbackText(answer: Answer): string {
  return isCorrectAnswer(answer)
    ? quizStrings.correct
    : quizStrings.formatCorrection(answer.signal);
}

export function QuestionView({ title, quiz }: { title: string; quiz: QuizState }): ReactElement {
  const { questions, questionIndex, answers, answerQuestion } = quiz;
  const question = getItemAt(questions, questionIndex);
  const answer = answers[questionIndex];
  const prompt = quizStrings.getPrompt(question);

  useAnnouncement(
    answer ? getFeedbackText(answer) : `${prompt} ${signalStrings.describeFigure(question.signal)}`,
  );

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={title}
            subtitle={quizStrings.formatPosition(questionIndex, questions.length)}
            exitIcon="close"
            onExit={goBack}
          />
          <StepBar
            stepCount={questions.length}
            states={answers.map((item) => (isCorrectAnswer(item) ? 'correct' : 'wrong'))}
          />
        </>
      }
      stage={
        <Stage
          pose={question.signal}
          initialPose={REST_POSE}
          topStart={
            question.signal.kind === 'number' && (
              <Badge label={signalStrings.numberBadge} variant="raised" />
            )
          }
        />
      }
    >
      <Text variant="fixedHeading" className="text-center">
        {answer ? getFeedbackText(answer) : prompt}
      </Text>
      <AnswerGrid
        question={question}
        isEnabled={!answer}
        pickedSignal={answer?.pickedSignal}
        isSolutionVisible={answer !== undefined}
        onPick={answerQuestion}
      />
    </Screen>
  );
}
