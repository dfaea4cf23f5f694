import { useEffect, useState, type ReactElement } from 'react';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Long enough for Home to paint, and shorter than a user takes to choose a screen. */
const PRELOAD_DELAY_MS = 100;

function EmptyAnimatedView(): ReactElement {
  const gesture = useTapGesture({ disableReanimated: true, enabled: false });
  const opacity = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ opacity: withTiming(opacity.get()) }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={style} />
    </GestureDetector>
  );
}

/**
 * Metro evaluates a module on first use, and Home uses no animation or gesture. Using both while
 * Home is idle keeps the libraries' start-up cost out of the launch and the first navigation.
 */
export function LibraryPreloader(): ReactElement | null {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return hasDelayElapsed ? <EmptyAnimatedView /> : null;
}
