import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ScreenHeader } from '@/components/common/ScreenHeader';
import { getLearnedSignals } from '@/domain/lessons/lessonProgress';
import { createPracticeMessage } from '@/domain/practice/createPracticeMessage';
import { goBack } from '@/hooks/navigation';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useDependencies } from '@/infrastructure/dependencies';
import { useProgress } from '@/state/progressContext';
import { practiceStrings } from '@/strings/practice';

import { PracticeResultView } from '../components/PracticeResultView';
import { ReadingView } from '../components/ReadingView';
import { createPracticeStore } from '../practiceStore';

export function PracticeRunScreen(): ReactElement {
  const { random } = useDependencies();
  const playFeedback = useFeedback();
  const settings = useProgress((state) => state.practiceSettings);
  const rows = useProgress((state) => state.lessonProgress);
  const [store] = useState(() =>
    createPracticeStore(
      (previousMessage) =>
        createPracticeMessage(settings, getLearnedSignals(rows), previousMessage, random),
      playFeedback,
    ),
  );
  const practice = useStore(store);
  useScreenAwake(true);

  const PracticeView = practice.result ? PracticeResultView : ReadingView;
  return (
    <PracticeView
      practice={practice}
      speed={settings.speed}
      header={
        <ScreenHeader
          title={practiceStrings.title}
          subtitle={practiceStrings.formatSettings(settings)}
          exitIcon="close"
          onExit={goBack}
        />
      }
    />
  );
}
