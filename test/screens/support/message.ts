import { fireEvent, screen } from '@testing-library/react-native';

import { selectChoice } from './choices';
import { getLabelsByRole } from './labels';
import { renderApp } from './renderApp';

export function getMessageInput() {
  return screen.getByLabelText('Message to send');
}

export async function typeMessage(text) {
  await fireEvent.changeText(getMessageInput(), text);
}

/** Opens Message, selects Slow and types `text`. */
export async function openMessage(text) {
  const app = await renderApp('/message');
  await selectChoice('Slow');
  await typeMessage(text);
  return app;
}

/** Returns the name of each mounted thumbnail in the strip, without its index. */
export function getStripNames() {
  return getLabelsByRole('button', /^Signal \d+: /).map((label) =>
    label.replace(/^Signal \d+: /, ''),
  );
}
