import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { IconName } from '@/theme/icons';
import { PAGE_PADDING } from '@/theme/layout';

import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;
/** Clears the screen header, so that a toast blocks neither the title nor the back button. */
const TOP_MARGIN = 64;

function ToastContent({ text, icon }: { text?: string; icon: IconName }): ReactElement {
  return (
    <View className="mx-4 min-h-11 flex-row items-center gap-2 rounded-panel bg-text px-4 py-2">
      <Icon name={icon} tone="onAccent" size={18} />
      <Text variant="bodyBold" tone="onAccent" className="shrink">
        {text}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach it.
  message: ({ isVisible, text1, props }) => (
    <View role="status" aria-hidden={!isVisible} className="max-w-full">
      <ToastContent text={text1} icon={props.icon} />
    </View>
  ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + TOP_MARGIN}
      bottomOffset={insets.bottom + PAGE_PADDING}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}

export function showToast(text: string, icon: IconName, position: 'top' | 'bottom' = 'top'): void {
  Toast.show({ type: 'message', position, text1: text, props: { icon } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  Toast.hide();
}
