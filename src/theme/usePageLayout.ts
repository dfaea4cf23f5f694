import { useWindowDimensions } from 'react-native';

import { MAX_PORTRAIT_PAGE_WIDTH, PAGE_PADDING } from './layout';

const LARGE_FONT_SCALE = 1.25;
const MIN_REGULAR_HEIGHT = 700;
const MAX_REGULAR_HEIGHT = 1000;
const MIN_LANDSCAPE_WIDTH = 560;

type PageLayout = {
  /** Width inside the page padding of a single-column page. */
  contentWidth: number;
  isLandscape: boolean;
  isShortWindow: boolean;
  isTallWindow: boolean;
  isLargeText: boolean;
};

export function usePageLayout(): PageLayout {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    contentWidth: Math.min(width, MAX_PORTRAIT_PAGE_WIDTH) - 2 * PAGE_PADDING,
    isLandscape: width > height && width >= MIN_LANDSCAPE_WIDTH,
    isShortWindow: height < MIN_REGULAR_HEIGHT,
    isTallWindow: height > MAX_REGULAR_HEIGHT,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
