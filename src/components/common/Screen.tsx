import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePageLayout } from '@/theme/usePageLayout';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

type ScreenProps = Omit<ScreenFrameProps, 'maxWidth'> & {
  header?: ReactNode;
  /** Fills the remaining space: above `children` in portrait, beside them in landscape. */
  stage?: ReactNode;
  footer?: ReactNode;
  /** An absolutely positioned layer above the whole page. */
  overlay?: ReactNode;
  /** Minimizes the spacing, for the area above an open keyboard. */
  isDense?: boolean;
};

/** A scrolling page. The header and the footer are pinned unless the text is large. */
export function Screen({
  header,
  stage,
  footer,
  overlay,
  isDense = false,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const { isLandscape, isLargeText, maxSplitPageWidth } = usePageLayout();
  const isSplit = isLandscape && stage !== undefined;
  const isHeaderPinned = !isLargeText;
  const isFooterPinned = !isLargeText && !isSplit;
  const gapClassName = isDense ? 'gap-2' : 'gap-3';
  const contentClassName = stage === undefined ? 'grow' : 'grow-0';

  return (
    <ScreenFrame maxWidth={isSplit ? maxSplitPageWidth : undefined} {...frameProps}>
      <View className={`flex-1 ${isDense ? 'gap-2 py-1' : 'gap-3 py-3'}`}>
        {isHeaderPinned && header && <View className="gap-3 px-4">{header}</View>}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerClassName={`grow px-4 ${gapClassName}`}
        >
          {!isHeaderPinned && header}
          <View className={`grow ${isSplit ? 'flex-row gap-6' : gapClassName}`}>
            {stage !== undefined && <View className={isSplit ? 'flex-[3]' : 'grow'}>{stage}</View>}
            <View
              className={`${gapClassName} ${isSplit ? 'flex-[2] justify-center' : contentClassName}`}
            >
              {children}
              {!isFooterPinned && footer}
            </View>
          </View>
        </ScrollView>
        {isFooterPinned && footer && <View className="gap-3 px-4">{footer}</View>}
      </View>
      {overlay}
    </ScreenFrame>
  );
}
