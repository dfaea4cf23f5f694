import { screen } from '@testing-library/react-native';

import { pressButton, toggleSwitch } from './support/actions';
import { renderAfterLessons } from './support/lessons';
import { renderApp, restartApp } from './support/renderApp';

describe.each(['Show hints', 'Sound', 'Haptics'])('%s', (name) => {
  it('is on at first', async () => {
    await renderApp('/settings');

    expect(screen.getByRole('switch', { name })).toBeChecked();
  });

  it('stays off after a restart', async () => {
    const app = await renderApp('/settings');
    await toggleSwitch(name);

    await restartApp(app);
    await pressButton('Settings');

    expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(name);
  });
});

it('hides the mnemonic but not the arm positions when hints are off', async () => {
  await renderApp('/settings');

  await toggleSwitch('Show hints');
  await pressButton('Back');
  await pressButton('Start Lesson 1');

  expect(screen.queryByText(/^Anchor/)).toBeNull();
  expect(screen.getByText('Right arm low, left arm down')).toBeVisible();
});

it('keeps the progress when the reset is canceled', async () => {
  await renderAfterLessons(2, '/settings');

  for (const name of ['Reset progress', 'Cancel', 'Back']) await pressButton(name);

  expect(screen.getByText('2 of 8 completed')).toBeVisible();
});

it('keeps the settings on a reset', async () => {
  await renderApp('/settings');
  await toggleSwitch('Sound');

  await pressButton('Reset progress');
  await pressButton('Reset');

  expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
});
