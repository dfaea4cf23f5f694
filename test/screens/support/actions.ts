import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the one visible button whose accessible name matches `name`, a string or a RegExp. */
export async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

export async function toggleSwitch(name) {
  await fireEvent.press(screen.getByRole('switch', { name }));
}
