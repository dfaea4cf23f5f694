import { useWindowDimensions } from 'react-native';

import { MAX_LANDSCAPE_PAGE_WIDTH, MAX_PORTRAIT_PAGE_WIDTH, PAGE_PADDING } from './layout';

const LARGE_FONT_SCALE = 1.25;
const MIN_REGULAR_HEIGHT = 700;
const MIN_LANDSCAPE_WIDTH = 560;

type PageLayout = {
  /** Width inside the page padding of a single-column page. */
  contentWidth: number;
  /** Maximum width of a page that has two columns in landscape. */
  maxSplitPageWidth: number;
  isLandscape: boolean;
  isShortWindow: boolean;
  isLargeText: boolean;
};

export function usePageLayout(): PageLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height && width >= MIN_LANDSCAPE_WIDTH;

  return {
    contentWidth: Math.min(width, MAX_PORTRAIT_PAGE_WIDTH) - 2 * PAGE_PADDING,
    maxSplitPageWidth: isLandscape ? MAX_LANDSCAPE_PAGE_WIDTH : MAX_PORTRAIT_PAGE_WIDTH,
    isLandscape,
    isShortWindow: height < MIN_REGULAR_HEIGHT,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
