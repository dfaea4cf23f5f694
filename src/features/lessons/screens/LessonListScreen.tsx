import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { hideToast } from '@/components/common/Toast';
import { getCompletedLessons } from '@/domain/lessons/lessonProgress';
import { LESSONS } from '@/domain/lessons/lessons';
import { goBack } from '@/hooks/navigation';
import { useProgress } from '@/state/progressContext';
import { lessonStrings } from '@/strings/lessons';

import { LessonListItem } from '../components/LessonListItem';

export function LessonListScreen(): ReactElement {
  const rows = useProgress((state) => state.lessonProgress);

  // The locked-lesson toast would cover the next screen's buttons.
  useFocusEffect(useCallback(() => hideToast, []));

  return (
    <Screen
      header={
        <ScreenHeader
          title={lessonStrings.title}
          subtitle={lessonStrings.formatCompletedCount(getCompletedLessons(rows).length)}
          exitIcon="back"
          onExit={goBack}
        />
      }
    >
      <View className="gap-2">
        {LESSONS.map((lesson) => (
          <LessonListItem key={lesson.number} lesson={lesson} rows={rows} />
        ))}
      </View>
    </Screen>
  );
}
