import type { ReactElement } from 'react';

import { LessonGuard } from '@/features/lessons/components/LessonGuard';
import { LessonScreen } from '@/features/lessons/screens/LessonScreen';
import { NotFoundScreen } from '@/features/shell/screens/NotFoundScreen';

export default function LessonRoute(): ReactElement {
  return <LessonGuard Screen={LessonScreen} NotFoundScreen={NotFoundScreen} />;
}
