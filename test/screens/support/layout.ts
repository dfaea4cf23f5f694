import { fireEvent } from '@testing-library/react-native';

/** Reports `layout` to the nearest ancestor of `element` that measures itself. */
export async function setAncestorLayout(element, layout) {
  let ancestor = element.parent;
  while (!ancestor.props.onLayout) ancestor = ancestor.parent;
  await fireEvent(ancestor, 'layout', { nativeEvent: { layout } });
}
