import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { SignalThumbnail } from '@/components/signaller/SignalThumbnail';
import { getItemAt } from '@/domain/collections';
import {
  getCompletedLessons,
  getCurrentLesson,
  getLessonProgress,
} from '@/domain/lessons/lessonProgress';
import { LESSON_COUNT, type Lesson } from '@/domain/lessons/lessons';
import type { LessonProgress } from '@/domain/records/records';
import { VICTORY_POSE, type Pose } from '@/domain/signals/pose';
import { getSignal } from '@/domain/signals/signals';
import { useProgress } from '@/state/progressContext';
import { homeStrings } from '@/strings/home';
import { lessonStrings } from '@/strings/lessons';
import { usePageLayout } from '@/theme/usePageLayout';

type HeroAction = { label: string; href: string; pose: Pose };

/** The picture shows the card that the button opens, or raised arms when the course is complete. */
function getHeroAction(rows: readonly LessonProgress[], lesson: Lesson | undefined): HeroAction {
  if (!lesson) return { label: homeStrings.replayLessons, href: '/lessons', pose: VICTORY_POSE };

  const { status, cardIndex } = getLessonProgress(rows, lesson.number);
  const formatLabel =
    status === 'inProgress' ? homeStrings.formatContinueLesson : homeStrings.formatStartLesson;
  return {
    label: formatLabel(lesson.number),
    href: `/lessons/${lesson.number}`,
    pose: getSignal(getItemAt(lesson.chars, cardIndex)),
  };
}

export function LessonsHero(): ReactElement {
  const rows = useProgress((state) => state.lessonProgress);
  const lastLesson = useProgress((state) => state.appSettings.lastLesson);
  const { isLargeText, isTallWindow } = usePageLayout();
  const currentLesson = getCurrentLesson(rows, lastLesson);
  const action = getHeroAction(rows, currentLesson);
  const completedCount = getCompletedLessons(rows).length;
  const progressText = currentLesson
    ? lessonStrings.formatCompletedCount(completedCount)
    : homeStrings.courseComplete;

  return (
    <View className="gap-3 rounded-panel bg-primary p-4">
      <Pressable
        role="button"
        aria-label={`${lessonStrings.title}, ${progressText}`}
        onPress={() => router.navigate('/lessons')}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1">
            <Text variant="title" tone="onAccent">
              {lessonStrings.title}
            </Text>
            <Icon name="next" tone="onAccent" size={24} />
          </View>
          <Text tone="onAccent">{progressText}</Text>
          <View className="mt-2 h-2 overflow-hidden rounded-full bg-scrim">
            <View
              className="h-2 rounded-full bg-highlight"
              style={{ width: `${(100 * completedCount) / LESSON_COUNT}%` }}
            />
          </View>
        </View>
        {!isLargeText && (
          <View
            className={`overflow-hidden rounded-card ${isTallWindow ? 'w-3/5' : 'w-2/5 max-w-[200px]'}`}
          >
            <SignalThumbnail pose={action.pose} />
          </View>
        )}
      </Pressable>
      <Button
        label={action.label}
        variant="raised"
        icon={currentLesson ? 'play' : 'replay'}
        onPress={() => router.navigate(action.href)}
      />
    </View>
  );
}
