import type { Locator, Page } from '@playwright/test';

import { advanceClock, getText } from './app';
import { DIGITS_BY_LETTER, readPoseName } from './poses';

const QUESTION_COUNT = 10;
const FEEDBACK_MS = 800;

export function getOption(scope: Page | Locator, text: string): Locator {
  return scope.getByTestId('answer-option').filter({ has: getOptionText(scope, text) });
}

export function getWrongOption(scope: Page | Locator, correctText: string): Locator {
  return scope
    .getByTestId('answer-option')
    .filter({ hasNot: getOptionText(scope, correctText) })
    .first();
}

function getOptionText(scope: Page | Locator, text: string): Locator {
  const page = 'page' in scope ? scope.page() : scope;
  return page.getByText(text, { exact: true });
}

export function isDigitQuestion(page: Page): Promise<boolean> {
  return getText(page, 'Which number is this?').isVisible();
}

async function readCorrectAnswer(page: Page): Promise<string> {
  const poseName = await readPoseName(page);
  return (await isDigitQuestion(page)) ? DIGITS_BY_LETTER[poseName] : poseName;
}

/** Reads the drawn arms and taps an option. The feedback stays on the screen. */
export async function tapAnswer(page: Page, outcome: 'correct' | 'wrong'): Promise<void> {
  const answer = await readCorrectAnswer(page);
  await (outcome === 'correct' ? getOption(page, answer) : getWrongOption(page, answer)).tap();
}

export async function answerQuestion(page: Page, outcome: 'correct' | 'wrong'): Promise<void> {
  await tapAnswer(page, outcome);
  await advanceClock(page, FEEDBACK_MS);
}

/** Answers the first `correctCount` questions correctly and the others wrongly. */
export async function completeQuiz(page: Page, correctCount = QUESTION_COUNT): Promise<void> {
  for (let index = 0; index < QUESTION_COUNT; index += 1) {
    await answerQuestion(page, index < correctCount ? 'correct' : 'wrong');
  }
}
