import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

export function swipeCard(translationX, { isCanceled = false } = {}) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: isCanceled ? State.CANCELLED : State.END, translationX },
  ];
  return act(() => fireGestureHandler(getByGestureTestId('card-swipe'), events));
}

export function getRightArmRotation() {
  return getAnimatedStyle(screen.getByTestId('right-arm')).transform.at(-1).rotate;
}
