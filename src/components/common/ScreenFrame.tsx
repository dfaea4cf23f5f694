import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PORTRAIT_PAGE_WIDTH } from '@/theme/layout';

export type ScreenFrameProps = Pick<
  ViewProps,
  'children' | 'onLayout' | 'onStartShouldSetResponderCapture'
> & { maxWidth?: number };

/**
 * The centered area of a screen that is clear of system bars and the keyboard. `onLayout` reports
 * the size of that area.
 */
export function ScreenFrame({
  maxWidth = MAX_PORTRAIT_PAGE_WIDTH,
  onLayout,
  onStartShouldSetResponderCapture,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      role="main"
      onStartShouldSetResponderCapture={onStartShouldSetResponderCapture}
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingHorizontal: Math.max(insets.left, insets.right),
      }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View onLayout={onLayout} className="w-full flex-1 self-center" style={{ maxWidth }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
