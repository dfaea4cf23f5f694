import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { openMessage } from '../support/message';

const LONG_TEXT = 'Meet at the old oak at ten';

test('Back leaves a short message without a question', async () => {
  const app = await openMessage('SOS');

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('Keep it returns to a long message', async () => {
  await openMessage(LONG_TEXT);
  await pressButton('Back');

  await pressButton('Keep it');

  expect(screen.getByLabelText('Message to send')).toHaveDisplayValue(LONG_TEXT);
});

test('Discard leaves a long message', async () => {
  const app = await openMessage(LONG_TEXT);
  await pressButton('Back');

  await pressButton('Discard');

  expect(app.getPathname()).toBe('/');
});
