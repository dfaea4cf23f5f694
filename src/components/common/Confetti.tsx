import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { createRange } from '@/domain/collections';
import { artworkColors } from '@/theme/colors';

const PIECE_COUNT = 18;
const DURATION_MS = 1500;
const PIECE_COLORS = [artworkColors.red, artworkColors.yellow, artworkColors.blue];
/** Successive multiples of the golden angle spread the pieces evenly around the circle. */
const GOLDEN_ANGLE = 2.4;
const FALL_DISTANCE = 160;

type PieceProps = { index: number; radius: number; progress: SharedValue<number> };

function ConfettiPiece({ index, radius, progress }: PieceProps): ReactElement {
  const distance = radius * Math.sqrt((index + 2) / PIECE_COUNT);
  const targetX = distance * Math.cos(index * GOLDEN_ANGLE);
  const targetY = distance * Math.sin(index * GOLDEN_ANGLE);

  const animatedStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    const burstFraction = 1 - (1 - fraction) ** 4;
    return {
      opacity: interpolate(fraction, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: targetX * burstFraction },
        { translateY: targetY * burstFraction + FALL_DISTANCE * fraction ** 2 },
        { rotate: `${targetX * 4 * fraction}deg` },
      ],
    };
  });

  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 10, height: 14, borderRadius: 2, backgroundColor },
        animatedStyle,
      ]}
    />
  );
}

/** One burst from the center of the parent. With Reduce Motion on, it ends before it is visible. */
export function Confetti(): ReactElement {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 items-center justify-center overflow-hidden"
    >
      {createRange(PIECE_COUNT).map((index) => (
        <ConfettiPiece key={index} index={index} radius={width / 2} progress={progress} />
      ))}
    </View>
  );
}
