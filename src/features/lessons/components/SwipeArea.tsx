import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

type SwipeAreaProps = {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (indexOffset: 1 | -1) => void;
  className?: string;
  children: ReactNode;
};

export function SwipeArea({ onSwipe, className, children }: SwipeAreaProps): ReactElement {
  const gesture = usePanGesture({
    testID: 'card-swipe',
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      onSwipe(translationX < 0 ? 1 : -1);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View className={className}>{children}</View>
    </GestureDetector>
  );
}
