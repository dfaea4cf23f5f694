import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { getLessonStatuses, renderAfterLessons } from './support/lessons';
import { answerQuestions, getCorrectOption, getOptionText, getWrongOption } from './support/quiz';
import { renderApp, restartApp } from './support/renderApp';

it('shows the feedback for 800 ms', async () => {
  const app = await renderApp('/lessons/1/quiz');
  await fireEvent.press(getCorrectOption());

  await app.advanceTime(799);
  expect(screen.getByText('Question 1 of 10')).toBeVisible();
  await app.advanceTime(1);
  expect(screen.getByText('Question 2 of 10')).toBeVisible();
});

it('scores ten quick taps on the correct option once', async () => {
  const app = await renderApp('/lessons/1/quiz');
  const option = getCorrectOption();

  // One act scope, so that no render disables the option between the taps.
  await act(() => {
    for (let tapCount = 0; tapCount < 10; tapCount += 1) option.props.onClick({ nativeEvent: {} });
  });
  await app.advanceTime(8000);

  expect(screen.getByText('Question 2 of 10')).toBeVisible();
  expect(app.storage.getRecord('charStats')).toMatchObject([{ seen: 1, correct: 1 }]);
});

it('ignores the correct option after a wrong one', async () => {
  const app = await renderApp('/lessons/1/quiz');

  await fireEvent.press(getWrongOption());
  await fireEvent.press(getCorrectOption());

  expect(app.storage.getRecord('charStats')).toMatchObject([{ seen: 1, correct: 0 }]);
});

it('does nothing after the learner leaves during the feedback', async () => {
  const app = await renderApp('/lessons/1/quiz');
  await answerQuestions(app, 9, 9);
  await fireEvent.press(getCorrectOption());

  await pressButton('Close');

  expect(app.clock.getDeadlines()).toEqual([]);
  await app.advanceTime(1000);
  expect(app.getPathname()).toBe('/');
  expect(app.feedback.playSound).not.toHaveBeenCalledWith('celebration');
});

it('keeps the result when the app quits during the last feedback', async () => {
  const app = await renderApp('/lessons/1/quiz');
  await answerQuestions(app, 9, 9);
  await fireEvent.press(getCorrectOption());

  await restartApp(app);
  await pressButton(/^Lessons/);

  expect(getLessonStatuses()[0]).toBe('Completed');
});

it('restarts an unfinished quiz and counts no attempt', async () => {
  const app = await renderApp();
  for (const name of ['Start Lesson 1', 'Next', 'Next', 'Next', 'Start quiz'])
    await pressButton(name);
  await answerQuestions(app, 3, 3);

  for (const name of ['Close', 'Continue Lesson 1', 'Start quiz']) await pressButton(name);

  expect(screen.getByText('Question 1 of 10')).toBeVisible();
  expect(app.storage.getRecord('quizAttempts')).toBeUndefined();
});

it('labels the figure with NUM for a digit only', async () => {
  const app = await renderAfterLessons(6, '/lessons/7/quiz');

  for (let index = 0; index < 10; index += 1) {
    const optionTexts = screen.getAllByTestId('answer-option').map(getOptionText);
    const labelCount = screen.queryAllByText('NUM').length - Number(optionTexts.includes('NUM'));
    expect(labelCount).toBe(/\d/.test(getOptionText(getCorrectOption())) ? 1 : 0);
    await answerQuestions(app, 1, 1);
  }
});
