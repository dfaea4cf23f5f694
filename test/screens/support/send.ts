import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { setAncestorLayout } from './layout';
import { renderApp } from './renderApp';

const FIGURE_SIZE = 420;

/** Points on the figure, named by their direction on the screen from the shoulders. */
const POINTS = {
  down: { x: 210, y: 350 },
  leftFoot: { x: 190, y: 350 },
  rightFoot: { x: 230, y: 350 },
  lowLeft: { x: 110, y: 300 },
  left: { x: 60, y: 200 },
  highLeft: { x: 110, y: 100 },
  up: { x: 210, y: 50 },
  highRight: { x: 310, y: 100 },
  right: { x: 360, y: 200 },
  lowRight: { x: 310, y: 300 },
};

/** Where the one raised flag of A–D points when the signaller is seen from behind. */
export const POINT_NAMES_BY_LETTER = { A: 'lowRight', B: 'right', C: 'highRight', D: 'up' };

export async function startSend() {
  const app = await renderApp('/send');
  await setAncestorLayout(screen.getByTestId('signaller'), {
    width: FIGURE_SIZE,
    height: FIGURE_SIZE,
  });
  return app;
}

export function getTargetId() {
  return screen.getByText(/^[A-Z0-9]+$/).props.children;
}

export async function tapPoint(pointName) {
  const gesture = createGestureController('flag-tap');
  await act(() => gesture.begin(POINTS[pointName]));
  await act(() => gesture.activate(POINTS[pointName]));
  await act(() => gesture.end(POINTS[pointName]));
}

export async function dragThroughPoints(startName, ...pointNames) {
  const gesture = createGestureController('flag-drag');
  await act(() => gesture.begin(POINTS[startName]));
  await act(() => gesture.activate(POINTS[startName]));
  for (const pointName of pointNames) await act(() => gesture.update(POINTS[pointName]));
  await act(() => gesture.end(POINTS[pointNames.at(-1)]));
}
