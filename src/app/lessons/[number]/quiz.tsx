import type { ReactElement } from 'react';

import { LessonGuard } from '@/features/lessons/components/LessonGuard';
import { LessonQuizScreen } from '@/features/quiz/screens/LessonQuizScreen';
import { NotFoundScreen } from '@/features/shell/screens/NotFoundScreen';

export default function LessonQuizRoute(): ReactElement {
  return <LessonGuard Screen={LessonQuizScreen} NotFoundScreen={NotFoundScreen} />;
}
