import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MAX_LANDSCAPE_PAGE_WIDTH } from '@/theme/layout';
import { usePageLayout } from '@/theme/usePageLayout';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

const SPACING_CLASS_NAMES = {
  regular: { gap: 'gap-3', top: 'pt-3', bottom: 'pb-3' },
  dense: { gap: 'gap-2', top: 'pt-1', bottom: 'pb-1' },
};

type ScreenProps = Omit<ScreenFrameProps, 'maxWidth'> & {
  header?: ReactNode;
  /** Fills the remaining space: above `children` in portrait, beside them in landscape. */
  stage?: ReactNode;
  footer?: ReactNode;
  /** Pins the footer also when the text is large. It must then be one row high. */
  isFooterAlwaysPinned?: boolean;
  /** An absolutely positioned layer above the whole page. */
  overlay?: ReactNode;
  /** A change scrolls to the top, which brings the stage back into view. */
  scrollResetKey?: string | number;
  /** Minimizes the spacing, for the area above an open keyboard. */
  isDense?: boolean;
};

/** A scrolling page. The header and the footer are pinned unless the text is large. */
export function Screen({
  header,
  stage,
  footer,
  isFooterAlwaysPinned = false,
  overlay,
  scrollResetKey,
  isDense = false,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const { isLandscape, isLargeText } = usePageLayout();
  const hasStage = stage !== undefined;
  const isSplit = isLandscape && hasStage;
  const isHeaderPinned = !isLargeText;
  const isFooterPinned = Boolean(footer) && !isSplit && (isFooterAlwaysPinned || !isLargeText);
  const { gap, top, bottom } = SPACING_CLASS_NAMES[isDense ? 'dense' : 'regular'];
  const stackedContentClassName = hasStage ? 'grow-0' : 'grow';
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ScreenFrame maxWidth={isSplit ? MAX_LANDSCAPE_PAGE_WIDTH : undefined} {...frameProps}>
      <View className={`flex-1 ${gap} ${top}`}>
        {isHeaderPinned && header && <View className={`px-4 ${gap}`}>{header}</View>}
        <ScrollView
          ref={scrollViewRef}
          persistentScrollbar
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerClassName={`grow px-4 ${gap} ${isFooterPinned ? 'pb-0' : bottom}`}
        >
          {!isHeaderPinned && header}
          <View className={`grow ${isSplit ? 'flex-row gap-6' : gap}`}>
            {hasStage && <View className={isSplit ? 'flex-[3]' : 'grow'}>{stage}</View>}
            <View
              className={`${gap} ${isSplit ? 'flex-[2] justify-center' : stackedContentClassName}`}
            >
              {children}
              {!isFooterPinned && footer}
            </View>
          </View>
        </ScrollView>
        {isFooterPinned && <View className={`px-4 ${gap} ${bottom}`}>{footer}</View>}
      </View>
      {overlay}
    </ScreenFrame>
  );
}
