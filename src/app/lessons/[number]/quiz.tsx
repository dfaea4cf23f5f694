import type { ReactElement } from 'react';

import { LessonOpener } from '@/features/lessons/components/LessonOpener';
import { LessonQuizScreen } from '@/features/quiz/screens/LessonQuizScreen';
import { NotFoundScreen } from '@/features/shell/screens/NotFoundScreen';

export default function LessonQuizRoute(): ReactElement {
  return <LessonOpener Screen={LessonQuizScreen} NotFoundScreen={NotFoundScreen} />;
}
