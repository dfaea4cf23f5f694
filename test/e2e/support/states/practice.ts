import { advanceClock, fillTextField, selectChoice, tapButton } from '../app';
import { readTransmission, startPractice, submitAnswer } from '../practice';
import { type ScreenState } from './screenState';

export const PRACTICE_STATES: ScreenState[] = [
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
