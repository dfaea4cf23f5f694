import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Scenery } from './Scenery';
import { Signaller, type SignallerProps } from './Signaller';

const MIN_STAGE_HEIGHT = 160;
/** The fraction of the spare height that lies below the figure. */
const FOREGROUND_FRACTION = 0.2;

type StageProps = Omit<SignallerProps, 'size'> & {
  minHeight?: number;
  /** Height above the figure that is reserved for buttons, which must not cover a flag. */
  topInset?: number;
  /** A change remounts the figure, which then moves from `initialPose` again. */
  figureKey?: number;
  /** Renders a layer that covers the figure's square, whose side is `figureSize`. */
  renderFigureOverlay?: (figureSize: number) => ReactNode;
  topStart?: ReactNode;
  topEnd?: ReactNode;
  bottom?: ReactNode;
};

/** The beach scene. It grows to fill its parent and fits the largest figure that it can contain. */
export const Stage = memo(function Stage({
  minHeight = MIN_STAGE_HEIGHT,
  topInset = 0,
  figureKey,
  renderFigureOverlay,
  topStart,
  topEnd,
  bottom,
  ...signallerProps
}: StageProps): ReactElement {
  const [{ width, height }, setStageSize] = useState({ width: 0, height: 0 });
  const availableHeight = Math.max(0, height - topInset);
  const figureSize = Math.min(width, availableHeight);
  const figureOffset = (availableHeight - figureSize) * FOREGROUND_FRACTION;

  function updateStageSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report a zero size.
    if (layout.width > 0) setStageSize(layout);
  }

  return (
    <View
      onLayout={updateStageSize}
      className="grow overflow-hidden rounded-panel bg-sky"
      style={{ minHeight }}
    >
      <Scenery figureSize={figureSize} figureOffset={figureOffset} />
      <View className="absolute self-center" style={{ bottom: figureOffset }}>
        <Signaller key={figureKey} size={figureSize} {...signallerProps} />
        {renderFigureOverlay && (
          <View className="absolute inset-0">{renderFigureOverlay(figureSize)}</View>
        )}
      </View>
      <View className="absolute left-2 top-2 items-start gap-1">{topStart}</View>
      <View className="absolute right-2 top-2 items-end gap-1">{topEnd}</View>
      <View className="pointer-events-none absolute inset-x-2 bottom-1.5 items-center">
        {bottom}
      </View>
    </View>
  );
});
