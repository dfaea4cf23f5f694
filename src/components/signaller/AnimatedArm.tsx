import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import {
  DEGREES_PER_POSITION,
  getTransitionSteps,
  normalizePosition,
  type Arm,
  type Position,
  type Viewpoint,
} from '@/domain/signals/pose';

import { ArmArtwork, ClothArtwork, CrossingSleeveArtwork, Outline } from './artwork';
import {
  ARM_HALF_WIDTH,
  ARM_LENGTH,
  ARTWORK_SIZE,
  getArmPlacement,
  getArmSide,
  SHOULDER_OFFSET_X,
  SHOULDER_Y,
} from './geometry';

const VIEW_BOX = `${-ARM_HALF_WIDTH} ${-ARM_LENGTH} ${2 * ARM_HALF_WIDTH} ${2 * ARM_LENGTH}`;
/** Vertical offset from the center of the figure to the shoulders. */
const SHOULDER_OFFSET_Y = SHOULDER_Y - ARTWORK_SIZE / 2;

function createLayer(artwork: ReactElement): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Outline>{artwork}</Outline>
    </Svg>
  );
}

// Constant elements: React never renders them again, so Android never redraws their bitmaps.
const SLEEVE_LAYER = createLayer(<CrossingSleeveArtwork />);
const CLOTH_LAYER = createLayer(<ClothArtwork />);
const ARM_LAYER = createLayer(<ArmArtwork />);

type AnimatedArmProps = {
  arm: Arm;
  viewpoint: Viewpoint;
  initialOutwardPosition: Position;
  outwardPosition: Position;
  transitionMs: number;
  /** Pixels per artwork unit. */
  scale: number;
};

/** Positioned by transforms alone, because a right-to-left locale swaps `left` and `right`. */
export const AnimatedArm = memo(function AnimatedArm({
  arm,
  viewpoint,
  initialOutwardPosition,
  outwardPosition,
  transitionMs,
  scale,
}: AnimatedArmProps): ReactElement {
  const side = getArmSide(arm, viewpoint);
  // Not wrapped to 0–7, so that a transition can pass through position 0.
  const targetSteps = useRef<number>(initialOutwardPosition);
  const degrees = useSharedValue(initialOutwardPosition * DEGREES_PER_POSITION);

  useEffect(() => {
    const steps = getTransitionSteps(normalizePosition(targetSteps.current), outwardPosition);
    if (steps === 0) return;
    targetSteps.current += steps;
    degrees.set(
      withTiming(targetSteps.current * DEGREES_PER_POSITION, {
        duration: transitionMs,
        easing: Easing.out(Easing.quad),
      }),
    );
  }, [degrees, outwardPosition, transitionMs]);

  const armStyle = useAnimatedStyle(() => {
    const { x, y, rotationDegrees } = getArmPlacement(degrees.get(), side);
    return {
      transform: [
        { translateX: x * scale },
        { translateY: (SHOULDER_OFFSET_Y + y) * scale },
        { rotate: `${rotationDegrees}deg` },
      ],
    };
  });
  const clothStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: getArmPlacement(degrees.get(), side).clothScaleX }],
  }));
  const sleeveStyle = useAnimatedStyle(() => {
    const { crossingFraction } = getArmPlacement(degrees.get(), side);
    return {
      opacity: crossingFraction > 0 ? 1 : 0,
      transform: [
        { translateX: -side * SHOULDER_OFFSET_X * scale },
        { translateY: SHOULDER_OFFSET_Y * scale },
        { scaleX: side * Math.max(crossingFraction, 0.1) },
      ],
    };
  });

  const frameStyle = {
    position: 'absolute',
    width: 2 * ARM_HALF_WIDTH * scale,
    height: 2 * ARM_LENGTH * scale,
  } as const;

  return (
    <View className="absolute inset-0 items-center justify-center">
      <Animated.View style={[frameStyle, sleeveStyle]}>{SLEEVE_LAYER}</Animated.View>
      <Animated.View testID={`${arm}-arm`} style={[frameStyle, armStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, clothStyle]}>{CLOTH_LAYER}</Animated.View>
        {ARM_LAYER}
      </Animated.View>
    </View>
  );
});
