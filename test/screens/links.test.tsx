import { screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { renderApp } from './support/renderApp';

it.each(['/lessons/3', '/lessons/3/quiz'])(
  'changes nothing for the locked link %s',
  async (url) => {
    const app = await renderApp(url);

    expect(screen.getByRole('heading', { name: 'Finish lesson 2 first.' })).toBeVisible();
    expect(app.storage.values.size).toBe(0);
  },
);

it.each(['/nowhere', '/lessons/0', '/lessons/9', '/lessons/one', '/lessons/9/quiz'])(
  'changes nothing for the unknown link %s',
  async (url) => {
    const app = await renderApp(url);

    expect(screen.getByRole('heading', { name: 'This link leads nowhere' })).toBeVisible();
    expect(app.storage.values.size).toBe(0);
  },
);

it('leads from a locked lesson to the lesson list', async () => {
  const app = await renderApp('/lessons/3');

  await pressButton('Lessons');

  expect(app.getPathname()).toBe('/lessons');
});

it.each([
  ['/nowhere', 'Home'],
  ['/lessons/9', 'Home'],
  ['/lessons/1', 'Back'],
  ['/settings', 'Back'],
])('leads from the link %s to Home with %s', async (url, name) => {
  await renderApp(url);

  await pressButton(name);

  expect(screen.getByRole('heading', { name: 'Two Flags' })).toBeVisible();
});
