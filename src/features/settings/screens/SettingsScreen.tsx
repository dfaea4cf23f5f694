import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, PressableCard } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListItemContent } from '@/components/common/ListItemContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/Toast';
import { goBack } from '@/hooks/navigation';
import { useProgress } from '@/state/progressContext';
import { settingsStrings } from '@/strings/settings';

const SWITCH_NAMES = ['hints', 'sound', 'haptics'] as const;

export function SettingsScreen(): ReactElement {
  const settings = useProgress((state) => state.appSettings);
  const updateAppSettings = useProgress((state) => state.updateAppSettings);
  const resetProgress = useProgress((state) => state.resetProgress);
  const isMemoryOnly = useProgress((state) => state.storageStatus === 'memoryOnly');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmReset(): void {
    setIsDialogOpen(false);
    resetProgress();
    showToast(settingsStrings.resetDone, 'correct');
  }

  return (
    <Screen header={<ScreenHeader title={settingsStrings.title} exitIcon="back" onExit={goBack} />}>
      <Card className="gap-4 p-4">
        {SWITCH_NAMES.map((name) => (
          <SwitchRow
            key={name}
            {...settingsStrings.switches[name]}
            icon={name}
            isOn={settings[name]}
            onChange={(isOn) => updateAppSettings({ [name]: isOn })}
          />
        ))}
      </Card>
      <PressableCard
        label={settingsStrings.reset.title}
        onPress={() => setIsDialogOpen(true)}
        className="flex-row items-center gap-3 p-4"
      >
        <ListItemContent {...settingsStrings.reset} icon="reset" accent="danger" />
      </PressableCard>
      <View className="grow justify-end gap-2 px-4 pt-4">
        {[settingsStrings.privacy, settingsStrings.credits].map((text) => (
          <Text key={text} variant="caption" tone="textMuted" className="text-center">
            {text}
          </Text>
        ))}
      </View>
      {isDialogOpen && (
        <ConfirmDialog
          {...settingsStrings.resetDialog}
          description={
            isMemoryOnly
              ? settingsStrings.unloadedResetDescription
              : settingsStrings.resetDialog.description
          }
          onConfirm={confirmReset}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
