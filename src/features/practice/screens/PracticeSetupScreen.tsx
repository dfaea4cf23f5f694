import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SpeedField } from '@/components/common/SpeedField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Stage } from '@/components/signaller/Stage';
import { getLearnedSignals } from '@/domain/lessons/lessonProgress';
import {
  PRACTICE_CONTENTS,
  PRACTICE_LENGTHS,
  PRACTICE_WORD_COUNTS,
  type PracticeSettings,
} from '@/domain/records/records';
import { getSignal, type SignalId } from '@/domain/signals/signals';
import { goBack } from '@/hooks/navigation';
import { useProgress } from '@/state/progressContext';
import { practiceStrings } from '@/strings/practice';
import { usePageLayout } from '@/theme/usePageLayout';

const ILLUSTRATION_IDS: Record<PracticeSettings['content'], SignalId> = {
  letters: 'P',
  alnum: 'NUM',
  words: 'W',
};
const MIN_STAGE_HEIGHT = 120;

export function PracticeSetupScreen(): ReactElement {
  const settings = useProgress((state) => state.practiceSettings);
  const rows = useProgress((state) => state.lessonProgress);
  const updateSettings = useProgress((state) => state.updatePracticeSettings);
  const { isShortWindow } = usePageLayout();
  const learnedLetters = getLearnedSignals(rows).filter((signal) => signal.kind === 'letter');
  const sizeName = settings.content === 'words' ? 'wordCount' : 'length';

  return (
    <Screen
      header={
        <ScreenHeader
          title={practiceStrings.title}
          subtitle={practiceStrings.setupSubtitle}
          exitIcon="back"
          onExit={goBack}
        />
      }
      stage={
        isShortWindow ? undefined : (
          <Stage
            pose={getSignal(ILLUSTRATION_IDS[settings.content])}
            minHeight={MIN_STAGE_HEIGHT}
          />
        )
      }
      footer={
        <Button
          label={practiceStrings.start}
          icon="play"
          onPress={() => router.navigate('/practice/run')}
        />
      }
    >
      <ChoiceField
        label={practiceStrings.content}
        values={PRACTICE_CONTENTS}
        selectedValue={settings.content}
        getValueLabel={(content) => practiceStrings.contentNames[content]}
        onChange={(content) => updateSettings({ content })}
      />
      {settings.content === 'alnum' && (
        <Notice text={practiceStrings.numbersNote} accent="primary" />
      )}
      <SpeedField speed={settings.speed} onChange={(speed) => updateSettings({ speed })} />
      <ChoiceField
        label={practiceStrings[sizeName]}
        values={sizeName === 'wordCount' ? PRACTICE_WORD_COUNTS : PRACTICE_LENGTHS}
        selectedValue={settings[sizeName]}
        getValueLabel={String}
        onChange={(size) => updateSettings({ [sizeName]: size })}
      />
      <SwitchRow
        title={practiceStrings.learnedOnly}
        description={practiceStrings.formatLetters(learnedLetters)}
        isOn={settings.learnedOnly}
        onChange={(learnedOnly) => updateSettings({ learnedOnly })}
      />
    </Screen>
  );
}
