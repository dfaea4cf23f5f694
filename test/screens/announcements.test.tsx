import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeStorage } from '../fakes/fakeStorage';
import { pressButton } from './support/actions';
import { answerQuestions, getCorrectOption, getWrongOption } from './support/quiz';
import { renderApp } from './support/renderApp';
import { readSignal } from './support/signaller';

const { announceForAccessibility } = AccessibilityInfo;

const getLastAnnouncement = () => announceForAccessibility.mock.lastCall?.[0];

beforeEach(() => announceForAccessibility.mockClear());

it('announces a toast', async () => {
  await renderApp('/lessons');

  await pressButton(/^Lesson 3/);

  expect(getLastAnnouncement()).toBe('Finish lesson 2 first.');
});

it('announces each card', async () => {
  await renderApp('/lessons/1');

  await pressButton('Next');

  expect(getLastAnnouncement()).toBe('B. Right arm out, left arm down');
});

it('announces a question by its flag positions', async () => {
  await renderApp('/lessons/1/quiz');

  expect(getLastAnnouncement()).toMatch(
    /^Which letter is this\? Signaller: right flag \w+, left flag down$/,
  );
});

it('announces a correct answer', async () => {
  await renderApp('/lessons/1/quiz');

  await fireEvent.press(getCorrectOption());

  expect(getLastAnnouncement()).toBe('Correct!');
});

it('announces the solution after a wrong answer', async () => {
  await renderApp('/lessons/1/quiz');

  await fireEvent.press(getWrongOption());

  expect(getLastAnnouncement()).toBe(`That was ${readSignal()}`);
});

it('announces the result', async () => {
  const app = await renderApp('/lessons/1/quiz');

  await answerQuestions(app, 8);

  expect(getLastAnnouncement()).toMatch(/^8 of 10\. Lesson passed!/);
});

it('announces that Try again failed to load the progress', async () => {
  const storage = createFakeStorage();
  storage.failingReadKeys.add('two-flags/game-record');
  await renderApp('/', { storage });
  announceForAccessibility.mockClear();

  await pressButton('Try again');

  expect(getLastAnnouncement()).toEqual(expect.stringContaining('load your progress'));
});
