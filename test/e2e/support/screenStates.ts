import { expect, type Page } from '@playwright/test';

import {
  advanceClock,
  fillTextField,
  getText,
  interruptApp,
  openApp,
  selectChoice,
  settleScreen,
  tapButton,
  tapControl,
  toggleSwitch,
  waitUntilVisible,
  type AppQuery,
} from './app';
import {
  getHalf,
  reachMatchPoint,
  readPoseFromSeat,
  scoreTimedPoints,
  skipCountdown,
  TAP_GUARD_MS,
  tapCorrectOption,
  winRounds,
} from './games';
import { openLastCard, storeCompletedLessons } from './lessons';
import { POSES } from './poses';
import { readTransmission, startPractice, submitAnswer } from './practice';
import { answerQuestion, completeQuiz, getWrongOption, isDigitQuestion, tapAnswer } from './quiz';
import {
  completeSendRound,
  SEND_CORRECTION_MS,
  mirrorPosition,
  readTargetName,
  sendTarget,
  tapPositions,
} from './send';

const KEYBOARD_HEIGHT = 280;
const CONFETTI_MS = 1500;
const MESSAGE = 'Meet at 10';

export type ScreenState = {
  name: string;
  path: string;
  /** `progress` defaults to `midway`. */
  query?: AppQuery;
  /** The number of completed lessons in storage, for `progress=stored`. */
  storedLessonCount?: number;
  /** Shortens the viewport by the height of a keyboard. */
  isKeyboardOpen?: boolean;
  /** Leads from the screen at `path` to the state. */
  performActions?: (page: Page) => Promise<void>;
  /** Shows that the state was reached. */
  expectedText: string | RegExp;
};

const SHELL_STATES: ScreenState[] = [
  {
    name: 'home-first-launch',
    path: '/',
    query: { progress: 'fresh' },
    expectedText: 'Start Lesson 1',
  },
  { name: 'home-in-progress', path: '/', expectedText: 'Continue Lesson 3' },
  {
    name: 'home-course-complete',
    path: '/',
    query: { progress: 'complete' },
    expectedText: 'Course complete',
  },
  {
    name: 'home-not-saving',
    path: '/',
    query: { fault: 'read' },
    performActions: (page) => tapButton(page, 'Continue without saving'),
    expectedText: /isn’t being saved/,
  },
  { name: 'settings', path: '/settings', expectedText: 'Show hints' },
  {
    name: 'settings-reset-dialog',
    path: '/settings',
    performActions: (page) => tapButton(page, /^Reset progress/),
    expectedText: 'Reset all progress?',
  },
  {
    name: 'settings-reset-toast',
    path: '/settings',
    async performActions(page) {
      await tapButton(page, /^Reset progress/);
      await tapButton(page, 'Reset');
      await finishToastAnimation(page);
    },
    expectedText: 'Progress reset',
  },
  { name: 'error-unknown-link', path: '/unknown', expectedText: 'This link leads nowhere' },
  {
    name: 'error-storage-read',
    path: '/',
    query: { fault: 'read' },
    expectedText: 'Couldn’t load your progress',
  },
  {
    name: 'error-newer-version',
    path: '/',
    query: { fault: 'newer-version' },
    expectedText: 'Your progress needs a newer app',
  },
  {
    name: 'error-boundary',
    path: '/review',
    query: { fault: 'render' },
    expectedText: 'Something went wrong',
  },
];

const LESSON_STATES: ScreenState[] = [
  {
    name: 'lessons-first-launch',
    path: '/lessons',
    query: { progress: 'fresh' },
    expectedText: '0 of 8 completed',
  },
  { name: 'lessons-in-progress', path: '/lessons', expectedText: 'In progress' },
  {
    name: 'lessons-course-complete',
    path: '/lessons',
    query: { progress: 'complete' },
    expectedText: '8 of 8 completed',
  },
  {
    name: 'lessons-locked-toast',
    path: '/lessons',
    async performActions(page) {
      await tapButton(page, /^Lesson 4/);
      await finishToastAnimation(page);
    },
    expectedText: 'Finish lesson 3 first.',
  },
  { name: 'lesson-locked-link', path: '/lessons/5', expectedText: 'Finish lesson 4 first.' },
  {
    name: 'lesson-first-card',
    path: '/lessons/1',
    query: { progress: 'fresh' },
    expectedText: 'Card 1 of 4',
  },
  { name: 'lesson-resumed-card', path: '/lessons/3', expectedText: 'Skip to quiz' },
  {
    name: 'lesson-last-card',
    path: '/lessons/3',
    performActions: openLastCard,
    expectedText: 'Start quiz',
  },
  {
    name: 'lesson-num-card',
    path: '/lessons/7',
    query: { progress: 'complete' },
    expectedText: 'Card 1 of 11',
  },
  {
    name: 'lesson-digit-card',
    path: '/lessons/7',
    query: { progress: 'complete' },
    performActions: (page) => tapButton(page, 'Next'),
    expectedText: 'Card 2 of 11',
  },
  {
    name: 'lesson-cancel-card',
    path: '/lessons/8',
    query: { progress: 'complete' },
    expectedText: 'Card 1 of 38',
  },
  {
    name: 'lesson-save-failed-toast',
    path: '/lessons/3',
    query: { fault: 'write' },
    async performActions(page) {
      await tapButton(page, 'Next');
      await finishToastAnimation(page);
    },
    expectedText: "Couldn't save progress",
  },
];

const QUIZ_STATES: ScreenState[] = [
  { name: 'quiz-question', path: '/lessons/3/quiz', expectedText: 'Which letter is this?' },
  {
    name: 'quiz-feedback-correct',
    path: '/lessons/3/quiz',
    performActions: (page) => tapAnswer(page, 'correct'),
    expectedText: 'Correct!',
  },
  {
    name: 'quiz-feedback-wrong',
    path: '/lessons/3/quiz',
    async performActions(page) {
      await answerQuestion(page, 'correct');
      await tapAnswer(page, 'wrong');
    },
    expectedText: /^That was/,
  },
  {
    name: 'quiz-digit-question',
    path: '/lessons/7/quiz',
    query: { progress: 'complete' },
    async performActions(page) {
      while (!(await isDigitQuestion(page))) await answerQuestion(page, 'correct');
    },
    expectedText: 'Which number is this?',
  },
  {
    name: 'quiz-passed',
    path: '/lessons/3/quiz',
    async performActions(page) {
      await completeQuiz(page, 9);
      await advanceClock(page, CONFETTI_MS);
    },
    expectedText: 'Lesson passed!',
  },
  {
    name: 'quiz-failed',
    path: '/lessons/3/quiz',
    performActions: (page) => completeQuiz(page, 6),
    expectedText: 'Not quite yet',
  },
  {
    name: 'quiz-course-complete',
    path: '/lessons/8/quiz',
    query: { progress: 'stored' },
    storedLessonCount: 7,
    performActions: completeQuiz,
    expectedText: 'Course complete!',
  },
  { name: 'review-question', path: '/review', expectedText: 'Question 1 of 10' },
  {
    name: 'review-result',
    path: '/review',
    async performActions(page) {
      await completeQuiz(page, 8);
      await advanceClock(page, CONFETTI_MS);
    },
    expectedText: 'Review done',
  },
];

const PRACTICE_STATES: ScreenState[] = [
  { name: 'practice-setup-letters', path: '/practice', expectedText: 'Length' },
  {
    name: 'practice-setup-numbers',
    path: '/practice',
    performActions: (page) => selectChoice(page, 'Letters + numbers'),
    expectedText: /^NUM starts a number/,
  },
  {
    name: 'practice-setup-words',
    path: '/practice',
    performActions: (page) => selectChoice(page, 'Words'),
    expectedText: 'Words per message',
  },
  {
    name: 'practice-sending',
    path: '/practice/run',
    performActions: (page) => advanceClock(page, 1000),
    expectedText: 'Sending…',
  },
  {
    name: 'practice-keyboard-open',
    path: '/practice/run',
    isKeyboardOpen: true,
    async performActions(page) {
      await advanceClock(page, 1000);
      await fillTextField(page, 'CA');
    },
    expectedText: 'Sending…',
  },
  {
    name: 'practice-unsupported-input',
    path: '/practice/run',
    async performActions(page) {
      await advanceClock(page, 1000);
      await fillTextField(page, 'CA?');
    },
    expectedText: 'Only A–Z, 0–9 and spaces',
  },
  {
    name: 'practice-result-correct',
    path: '/practice',
    async performActions(page) {
      await startPractice(page, ['Real pace', '3']);
      await submitAnswer(page, await readTransmission(page));
    },
    expectedText: '3 of 3 correct',
  },
  {
    name: 'practice-result-missing',
    path: '/practice',
    async performActions(page) {
      await startPractice(page, ['Letters + numbers', '6']);
      await submitAnswer(page, 'A1B2');
    },
    expectedText: 'missing',
  },
  {
    name: 'practice-result-extra',
    path: '/practice/run',
    performActions: (page) => submitAnswer(page, 'CAMP ON'),
    expectedText: 'extra',
  },
  {
    name: 'practice-revealed',
    path: '/practice',
    async performActions(page) {
      await startPractice(page, ['Words', '2']);
      await tapButton(page, 'Reveal');
    },
    expectedText: 'The message was',
  },
];

const MESSAGE_STATES: ScreenState[] = [
  { name: 'message-empty', path: '/message', expectedText: 'Each signal will appear here' },
  {
    name: 'message-keyboard-open',
    path: '/message',
    isKeyboardOpen: true,
    performActions: (page) => fillTextField(page, MESSAGE),
    expectedText: '10 / 500',
  },
  { name: 'message-playing', path: '/message', performActions: playMessage, expectedText: 'Pause' },
  {
    name: 'message-hidden',
    path: '/message',
    async performActions(page) {
      await playMessage(page);
      await toggleSwitch(page, 'Hide letters');
    },
    expectedText: 'Your message is hidden',
  },
  {
    name: 'message-unsupported-characters',
    path: '/message',
    performActions: (page) => fillTextField(page, 'Café at 5? Yes!'),
    expectedText: /^Skipped/,
  },
  {
    name: 'message-over-limit',
    path: '/message',
    async performActions(page) {
      await fillTextField(page, MESSAGE);
      await fillTextField(page, MESSAGE.repeat(51));
    },
    expectedText: /the limit is 500/,
  },
];

const TIMED_GAME_STATES: ScreenState[] = [
  { name: 'timed-countdown', path: '/timed-game', expectedText: 'All letters, A–Z' },
  {
    name: 'timed-question',
    path: '/timed-game',
    async performActions(page) {
      await skipCountdown(page);
      await scoreTimedPoints(page, 2);
      await advanceClock(page, 1500);
    },
    expectedText: '2',
  },
  {
    name: 'timed-paused',
    path: '/timed-game',
    async performActions(page) {
      await skipCountdown(page);
      await interruptApp(page);
    },
    expectedText: 'Paused',
  },
  {
    name: 'timed-over-timeout',
    path: '/timed-game',
    async performActions(page) {
      await skipCountdown(page);
      await advanceClock(page, 5000);
      await advanceClock(page, TAP_GUARD_MS);
    },
    expectedText: 'Time ran out',
  },
  {
    name: 'timed-over-wrong-answer',
    path: '/timed-game',
    performActions: (page) => playTimedRun(page, 1),
    expectedText: 'Wrong answer',
  },
  {
    name: 'timed-over-new-best',
    path: '/timed-game',
    query: { progress: 'fresh' },
    performActions: (page) => playTimedRun(page, 3),
    expectedText: 'New best!',
  },
];

const TWO_PLAYER_STATES: ScreenState[] = [
  { name: 'two-player-countdown', path: '/two-player', expectedText: 'All letters, A–Z' },
  {
    name: 'two-player-question',
    path: '/two-player',
    performActions: skipCountdown,
    expectedText: 'Player 1',
  },
  {
    name: 'two-player-lockout',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await tapControl(
        getWrongOption(getHalf(page, 'bottom'), await readPoseFromSeat(page, 'bottom')),
      );
    },
    expectedText: 'Locked out',
  },
  {
    name: 'two-player-point',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await tapCorrectOption(page, 'bottom');
    },
    expectedText: 'Your point!',
  },
  {
    name: 'two-player-paused',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await interruptApp(page);
    },
    expectedText: 'Paused',
  },
  {
    name: 'two-player-exit-dialog',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await tapButton(page, 'Leave match');
    },
    expectedText: 'Leave the match?',
  },
  {
    name: 'two-player-winner',
    path: '/two-player',
    async performActions(page) {
      await skipCountdown(page);
      await winRounds(page, 'top', 2);
      await reachMatchPoint(page, 'bottom');
      await tapCorrectOption(page, 'bottom');
      await advanceClock(page, TAP_GUARD_MS);
    },
    expectedText: 'You win!',
  },
];

const CHART_AND_PROGRESS_STATES: ScreenState[] = [
  { name: 'chart-letters', path: '/chart', expectedText: 'Signal chart' },
  {
    name: 'chart-circles',
    path: '/chart',
    performActions: (page) => selectChoice(page, 'Circles'),
    expectedText: 'Circle 1',
  },
  {
    name: 'chart-numbers',
    path: '/chart',
    performActions: (page) => selectChoice(page, 'Numbers'),
    expectedText: 'Pose of A',
  },
  {
    name: 'chart-special',
    path: '/chart',
    performActions: (page) => selectChoice(page, 'Special'),
    expectedText: 'Letters follow',
  },
  { name: 'chart-detail-letter', path: '/chart/Q', expectedText: 'Letter Q' },
  {
    name: 'chart-detail-your-view',
    path: '/chart/W',
    performActions: (page) => selectChoice(page, 'Your view'),
    expectedText: 'Your left',
  },
  { name: 'chart-detail-number', path: '/chart/0', expectedText: 'Number 0' },
  { name: 'chart-detail-rest', path: '/chart/rest', expectedText: 'Rest' },
  {
    name: 'progress-empty',
    path: '/progress',
    query: { progress: 'fresh' },
    expectedText: 'No quiz answers yet',
  },
  { name: 'progress-in-progress', path: '/progress', expectedText: 'Review weak letters' },
  {
    name: 'progress-long-history',
    path: '/progress',
    query: { progress: 'heavy' },
    expectedText: 'Recent quizzes',
  },
];

const SEND_STATES: ScreenState[] = [
  { name: 'send-your-view', path: '/send', expectedText: 'Your left' },
  {
    name: 'send-readers-view',
    path: '/send',
    performActions: (page) => selectChoice(page, 'Reader’s view'),
    expectedText: 'Signaller’s right',
  },
  {
    name: 'send-verdict-correct',
    path: '/send',
    performActions: sendTarget,
    expectedText: 'Correct!',
  },
  {
    name: 'send-verdict-other-signal',
    path: '/send',
    async performActions(page) {
      await tapPositions(page, POSES.R);
      await tapButton(page, 'Check');
    },
    expectedText: 'That’s R',
  },
  {
    name: 'send-verdict-mirror-image',
    path: '/send',
    async performActions(page) {
      await tapPositions(page, POSES[await readTargetName(page)].map(mirrorPosition));
      await tapButton(page, 'Check');
      await advanceClock(page, SEND_CORRECTION_MS);
    },
    expectedText: /the mirror image of/,
  },
  {
    name: 'send-verdict-no-signal',
    path: '/send',
    async performActions(page) {
      // Both flags up.
      await tapPositions(page, [3, 4, 5, 4]);
      await tapButton(page, 'Check');
    },
    expectedText: 'That’s not a signal',
  },
  {
    name: 'send-shown',
    path: '/send',
    performActions: (page) => tapButton(page, 'Show me'),
    expectedText: /^This is/,
  },
  {
    name: 'send-result-good',
    path: '/send',
    async performActions(page) {
      await completeSendRound(page, 8);
      await advanceClock(page, CONFETTI_MS);
    },
    expectedText: 'Well sent!',
  },
  {
    name: 'send-result-low',
    path: '/send',
    performActions: (page) => completeSendRound(page, 2),
    expectedText: 'Keep practising',
  },
];

/** Every screen and state. The screenshots and the accessibility and layout tests share it. */
export const SCREEN_STATES: readonly ScreenState[] = [
  ...SHELL_STATES,
  ...LESSON_STATES,
  ...QUIZ_STATES,
  ...PRACTICE_STATES,
  ...MESSAGE_STATES,
  ...TIMED_GAME_STATES,
  ...TWO_PLAYER_STATES,
  ...CHART_AND_PROGRESS_STATES,
  ...SEND_STATES,
];

/** A spring animation needs every frame, so the clock runs instead of jumping. */
async function finishToastAnimation(page: Page): Promise<void> {
  await page.clock.runFor(600);
}

async function playMessage(page: Page): Promise<void> {
  await fillTextField(page, MESSAGE);
  await tapButton(page, 'Play');
  await advanceClock(page, 700);
}

async function playTimedRun(page: Page, score: number): Promise<void> {
  await skipCountdown(page);
  await scoreTimedPoints(page, score);
  await tapAnswer(page, 'wrong');
  await advanceClock(page, TAP_GUARD_MS);
}

export async function openScreenState(
  page: Page,
  state: ScreenState,
  fontScale = 1,
): Promise<void> {
  const viewport = page.viewportSize();
  if (state.isKeyboardOpen && viewport) {
    await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
  }
  if (state.storedLessonCount) await storeCompletedLessons(page, state.storedLessonCount);
  await openApp(page, state.path, { ...state.query, fontScale });
  if (state.performActions) {
    await state.performActions(page);
    await settleScreen(page);
  }
  await waitUntilVisible(getText(page, state.expectedText).first());
  // Chromium keeps a tapped control in its pressed style for a moment of real time.
  await expect(page.locator(':active')).toHaveCount(0);
}
