import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

const INSETS_EVENT = {
  nativeEvent: {
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
    frame: { x: 0, y: 0, width: 390, height: 844 },
  },
};

test.each(['/', '/two-player', '/chart'])('%s stays clear of the system bars', async (url) => {
  await renderApp(url);

  for (const provider of screen.container.queryAll(({ type }) => type === 'RNCSafeAreaProvider')) {
    await fireEvent(provider, 'insetsChange', INSETS_EVENT);
  }

  const page = screen.container.queryAll(({ props }) => props.role === 'main').at(-1);
  expect(page).toHaveStyle({ paddingTop: 47, paddingBottom: 34 });
});
