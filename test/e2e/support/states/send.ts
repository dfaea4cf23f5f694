import { advanceClock, selectChoice, tapButton } from '../app';
import { POSES } from '../poses';
import {
  completeSendRound,
  SEND_CORRECTION_MS,
  mirrorPosition,
  readTargetName,
  sendTarget,
  tapPositions,
} from '../send';
import { CONFETTI_MS, type ScreenState } from './screenState';

export const SEND_STATES: ScreenState[] = [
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
