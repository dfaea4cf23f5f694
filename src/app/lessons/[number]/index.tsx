import type { ReactElement } from 'react';

import { LessonOpener } from '@/features/lessons/components/LessonOpener';
import { LessonScreen } from '@/features/lessons/screens/LessonScreen';
import { NotFoundScreen } from '@/features/shell/screens/NotFoundScreen';

export default function LessonRoute(): ReactElement {
  return <LessonOpener Screen={LessonScreen} NotFoundScreen={NotFoundScreen} />;
}
