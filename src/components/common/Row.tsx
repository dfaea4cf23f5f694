import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePageLayout } from '@/theme/usePageLayout';

/** Lays out its children at equal widths, or in a column when the text is large. */
export function Row({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText } = usePageLayout();

  return (
    <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(
        children,
        (child) => child && <View className={isLargeText ? '' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
