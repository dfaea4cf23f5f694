import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { gameStrings } from '@/strings/games';

import { Text } from '../common/Text';

const INITIAL_SCALE = 1.25;
const SCALE_DURATION_MS = 250;

type CountdownProps = { countdownNumber: number; instructions: string; height: number };

export function Countdown({ countdownNumber, instructions, height }: CountdownProps): ReactElement {
  const scale = useSharedValue(1);
  const numberStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(INITIAL_SCALE);
    scale.set(withTiming(1, { duration: SCALE_DURATION_MS }));
  }, [countdownNumber, scale]);

  return (
    <View
      className="flex-row items-center justify-center gap-4 rounded-panel bg-primaryTint px-4"
      style={{ height }}
    >
      <Animated.View style={numberStyle}>
        <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-primary">
          <Text variant="signal" tone="onAccent">
            {countdownNumber}
          </Text>
        </View>
      </Animated.View>
      <View className="shrink gap-1">
        <Text variant="fixedHeading">{gameStrings.countdownNote}</Text>
        <Text variant="fixedCaption" tone="textMuted">
          {instructions}
        </Text>
      </View>
    </View>
  );
}
