import '@/theme/global.css';

import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/common/Toast';
import { LibraryWarmUp } from '@/features/shell/components/LibraryWarmUp';
import { StartupGate } from '@/features/shell/components/StartupGate';
import { useThemeColors } from '@/theme/useThemeColors';

export { CrashScreen as ErrorBoundary } from '@/features/shell/screens/CrashScreen';

/** Puts Home beneath every deep link. */
export const unstable_settings = { anchor: 'index' };

/** iOS swipes back from anywhere, which conflicts with card swipes, game taps and flag drags. */
const NO_BACK_GESTURE = { gestureEnabled: false };

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const colors = useThemeColors();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <StartupGate>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Screen name="index" />
          <Stack.Screen name="lessons/[number]/index" options={NO_BACK_GESTURE} />
          <Stack.Screen name="timed-game" options={NO_BACK_GESTURE} />
          <Stack.Screen name="two-player" options={NO_BACK_GESTURE} />
          <Stack.Screen name="send" options={NO_BACK_GESTURE} />
        </Stack>
        <LibraryWarmUp />
      </StartupGate>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
