import '@/theme/global.css';

import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/common/Toast';
import { LibraryPreloader } from '@/features/shell/components/LibraryPreloader';
import { StartupGate } from '@/features/shell/components/StartupGate';
import { useThemeColors } from '@/theme/useThemeColors';

export { CrashScreen as ErrorBoundary } from '@/features/shell/screens/CrashScreen';

/** Puts Home beneath every deep link. */
export const unstable_settings = { anchor: 'index' };

/** iOS swipes back from anywhere, so on these routes a swipe, tap or drag could discard work. */
const ROUTES_WITHOUT_BACK_GESTURE = [
  'lessons/[number]/index',
  'lessons/[number]/quiz',
  'review',
  'timed-game',
  'two-player',
  'send',
  'message',
];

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
          {ROUTES_WITHOUT_BACK_GESTURE.map((name) => (
            <Stack.Screen key={name} name={name} options={{ gestureEnabled: false }} />
          ))}
        </Stack>
        <LibraryPreloader />
      </StartupGate>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
