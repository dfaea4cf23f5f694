import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ComponentType, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { StatusScreen } from '@/components/common/StatusScreen';
import { getLessonProgress } from '@/domain/lessons/lessonProgress';
import { parseLessonParameter, type Lesson } from '@/domain/lessons/lessons';
import { REST_POSE } from '@/domain/signals/pose';
import { useProgress } from '@/state/progressContext';
import { lessonStrings } from '@/strings/lessons';

type LessonOpenerProps = {
  Screen: ComponentType<{ lesson: Lesson }>;
  NotFoundScreen: ComponentType;
};

/** Marks the route's lesson as in progress and renders `Screen`, if it exists and is unlocked. */
export function LessonOpener({ Screen, NotFoundScreen }: LessonOpenerProps): ReactElement {
  const lesson = parseLessonParameter(useLocalSearchParams().number);
  const isLocked = useProgress(
    (state) => lesson && getLessonProgress(state.lessonProgress, lesson.number).status === 'locked',
  );
  const openLesson = useProgress((state) => state.openLesson);

  useEffect(() => {
    if (lesson) openLesson(lesson.number);
  }, [lesson, openLesson]);

  if (!lesson) return <NotFoundScreen />;
  if (!isLocked) return <Screen key={lesson.number} lesson={lesson} />;
  return (
    <StatusScreen
      pose={REST_POSE}
      title={lessonStrings.formatLockedMessage(lesson.number)}
      description={lessonStrings.lockedDescription}
    >
      <Button
        label={lessonStrings.title}
        icon="lessons"
        onPress={() => router.dismissTo('/lessons')}
      />
    </StatusScreen>
  );
}
