import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { HeaderLayout } from '@/components/common/ScreenHeader';
import { useProgress } from '@/state/progressContext';
import { commonStrings } from '@/strings/common';
import { homeStrings } from '@/strings/home';
import { settingsStrings } from '@/strings/settings';

import { ActivityTiles } from '../components/ActivityTiles';
import { LessonsHero } from '../components/LessonsHero';
import { Logo } from '../components/Logo';
import { ToolsSection } from '../components/ToolsSection';

export function HomeScreen(): ReactElement {
  const isMemoryOnly = useProgress((state) => state.storageStatus === 'memoryOnly');

  return (
    <Screen
      header={
        <HeaderLayout
          title={commonStrings.appName}
          subtitle={homeStrings.tagline}
          leading={<Logo />}
          trailing={
            <IconButton
              icon="settings"
              label={settingsStrings.title}
              onPress={() => router.navigate('/settings')}
            />
          }
        />
      }
    >
      {isMemoryOnly && <Notice text={homeStrings.notSaving} accent="warning" />}
      <LessonsHero />
      <ActivityTiles />
      <ToolsSection />
    </Screen>
  );
}
