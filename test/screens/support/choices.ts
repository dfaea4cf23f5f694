import { fireEvent, screen } from '@testing-library/react-native';

/** Selects the segment named `name` in a segmented control. */
export async function selectChoice(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
}
