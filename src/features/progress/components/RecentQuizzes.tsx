import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ListItemContent } from '@/components/common/ListItemContent';
import { getPercentage, isPassingScore } from '@/domain/quiz/score';
import type { QuizAttempt } from '@/domain/records/records';
import { commonStrings } from '@/strings/common';
import { progressStrings } from '@/strings/progress';

const VISIBLE_ATTEMPT_COUNT = 5;

function AttemptRow({ attempt }: { attempt: QuizAttempt }): ReactElement {
  const isPassed = isPassingScore(attempt);
  const title = progressStrings.formatLesson(attempt.lessonNumber);
  const date = progressStrings.formatDate(attempt.at);
  const percentage = commonStrings.formatPercentage(getPercentage(attempt));
  const outcome = isPassed ? progressStrings.passed : progressStrings.notPassed;

  return (
    <View
      accessible
      role="group"
      aria-label={[title, percentage, outcome, date].join(', ')}
      className="flex-row items-center gap-3"
    >
      <ListItemContent title={title} description={date} />
      <Badge
        label={percentage}
        variant={isPassed ? 'success' : 'warning'}
        icon={isPassed ? 'correct' : 'wrong'}
      />
    </View>
  );
}

export function RecentQuizzes({ attempts }: { attempts: readonly QuizAttempt[] }): ReactElement {
  return (
    <Card title={progressStrings.recentHeading}>
      {attempts
        .slice(-VISIBLE_ATTEMPT_COUNT)
        .reverse()
        .map((attempt, index) => (
          <AttemptRow key={index} attempt={attempt} />
        ))}
    </Card>
  );
}
