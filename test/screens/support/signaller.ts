import { screen, within } from '@testing-library/react-native';

/** Keyed by the positions of the right and the left flag, as the figure's label names them. */
const SIGNAL_IDS = {
  'down/down': 'REST',
  'low/down': 'A',
  'out/down': 'B',
  'high/down': 'C',
  'up/down': 'D',
  'down/high': 'E',
  'down/out': 'F',
  'down/low': 'G',
  'out/low across': 'H',
  'high/low across': 'I',
  'up/out': 'J',
  'low/up': 'K',
  'low/high': 'L',
  'low/out': 'M',
  'low/low': 'N',
  'out/high across': 'O',
  'out/up': 'P',
  'out/high': 'Q',
  'out/out': 'R',
  'out/low': 'S',
  'high/up': 'T',
  'high/high': 'U',
  'up/low': 'V',
  'high across/out': 'W',
  'high across/low': 'X',
  'high/out': 'Y',
  'low across/out': 'Z',
  'up/high': 'NUM',
  'high/low': 'CANCEL',
};

const FIGURE_LABEL = /^Signaller: right flag (.+), left flag (.+)$/;

/**
 * Returns the letter or control id that the one animated figure in the element `container` shows:
 * `'REST'` at rest, and `undefined` for a pose that is no signal. A digit reads as its letter.
 */
export function readSignal(container = screen.container) {
  const { props } = within(container).getByLabelText(FIGURE_LABEL);
  const [, rightName, leftName] = FIGURE_LABEL.exec(
    props['aria-label'] ?? props.accessibilityLabel,
  );
  return SIGNAL_IDS[`${rightName}/${leftName}`];
}
