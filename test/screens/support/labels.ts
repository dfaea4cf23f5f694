import { screen } from '@testing-library/react-native';

export function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the labels of the elements with `role` whose name matches `name`, in screen order. */
export function getLabelsByRole(role, name) {
  return screen.queryAllByRole(role, { name }).map(getLabel);
}
