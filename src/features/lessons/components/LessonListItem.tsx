import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeVariant } from '@/components/common/Badge';
import { PressableCard } from '@/components/common/Card';
import { Text, type Tone } from '@/components/common/Text';
import { showToast } from '@/components/common/Toast';
import { getLessonProgress, type LessonStatus } from '@/domain/lessons/lessonProgress';
import type { Lesson } from '@/domain/lessons/lessons';
import type { LessonProgress } from '@/domain/records/records';
import { lessonStrings } from '@/strings/lessons';
import { usePageLayout } from '@/theme/usePageLayout';

type Appearance = { chipClassName: string; chipTone: Tone; badgeVariant: BadgeVariant };

const APPEARANCES: Record<LessonStatus, Appearance> = {
  locked: { chipClassName: 'bg-border', chipTone: 'textMuted', badgeVariant: 'plain' },
  available: { chipClassName: 'bg-primary', chipTone: 'onAccent', badgeVariant: 'primary' },
  inProgress: { chipClassName: 'bg-primary', chipTone: 'onAccent', badgeVariant: 'primary' },
  completed: { chipClassName: 'bg-successTint', chipTone: 'success', badgeVariant: 'success' },
};

type LessonListItemProps = { lesson: Lesson; rows: readonly LessonProgress[] };

export function LessonListItem({ lesson, rows }: LessonListItemProps): ReactElement {
  const { isLargeText } = usePageLayout();
  const { status, bestQuizPct, attempts } = getLessonProgress(rows, lesson.number);
  const { chipClassName, chipTone, badgeVariant } = APPEARANCES[status];
  const isLocked = status === 'locked';
  const characters = lessonStrings.formatCharacters(lesson);
  const statusName = lessonStrings.statusNames[status];
  const bestText = attempts > 0 ? lessonStrings.formatBestPercentage(bestQuizPct) : undefined;
  const labelParts = [lessonStrings.formatLessonTitle(lesson), characters, statusName, bestText];

  function openLesson(): void {
    if (isLocked) showToast(lessonStrings.formatLockedMessage(lesson.number), 'locked', 'bottom');
    else router.navigate(`/lessons/${lesson.number}`);
  }

  return (
    <PressableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={openLesson}
      isHighlighted={status === 'available' || status === 'inProgress'}
      className="min-h-[72px] flex-row items-center gap-3 p-3"
    >
      <View className={`h-11 w-11 items-center justify-center rounded-control ${chipClassName}`}>
        <Text variant="fixedHeading" tone={chipTone}>
          {lesson.number}
        </Text>
      </View>
      <View className={`flex-1 gap-1 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}>
        <View className="shrink grow">
          <Text variant="heading" tone={isLocked ? 'textMuted' : 'text'}>
            {lesson.title}
          </Text>
          <Text variant="caption" tone="textMuted">
            {characters}
          </Text>
        </View>
        <View className={`gap-0.5 ${isLargeText ? 'items-start' : 'items-end'}`}>
          <Badge label={statusName} variant={badgeVariant} icon={isLocked ? 'locked' : undefined} />
          {bestText !== undefined && (
            <Text variant="caption" tone="textMuted">
              {bestText}
            </Text>
          )}
        </View>
      </View>
    </PressableCard>
  );
}
