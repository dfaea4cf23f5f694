import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pickWeightedItem } from '@/domain/random';

import { isOptionFor } from './quiz';
import { readSignal } from './signaller';

const MAX_IDLE_MS = 7000;
const BUTTON_ROLES = ['button', 'switch', 'radio'];
const EXIT_LABEL = /^(Back|Close|Home|End run|Leave match|Prev)$/;
const COURSE_LABEL = /^((Start|Continue) Lesson \d|Start quiz|Next lesson)$/;
const CORRECT_ANSWER_PROBABILITY = 0.9;
const TEXTS = ['', 'abc', 'MEET AT 10', '  é?! 🙂', 'X'.repeat(300)];
// prettier-ignore
const LINKS = [
  '/lessons', '/lessons/1', '/lessons/1/quiz', '/lessons/2/quiz', '/lessons/8', '/lessons/9',
  '/practice', '/practice/run', '/timed-game', '/two-player', '/chart', '/chart/J', '/chart/none',
  '/send', '/message', '/progress', '/review', '/settings', '/nowhere',
];

const pickItem = (items, random) => pickWeightedItem(items, () => 1, random);
const getLabel = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;
const isEnabled = ({ props }) => !(props['aria-disabled'] ?? props.accessibilityState?.disabled);
const isOption = ({ props }) => props.testID === 'answer-option';
const isButton = (element) => BUTTON_ROLES.includes(element.props.role) && !isOption(element);
const isInput = ({ type }) => type === 'TextInput';
const isSlider = ({ props }) => props.accessibilityRole === 'adjustable';
const isControl = (element) =>
  [isOption, isButton, isInput, isSlider].some((isMatch) => isMatch(element));

/** Returns the controls that a user can reach. An open dialog covers the screen. */
function findReachableControls() {
  const [root = screen.container] = screen.container.queryAll(({ type }) => type === 'Modal');
  const cache = new WeakMap();
  return root
    .queryAll(isControl)
    .filter((element) => isEnabled(element) && !isHiddenFromAccessibility(element, { cache }));
}

async function pickOption(options, random) {
  const isCorrectIntended = random() < CORRECT_ANSWER_PROBABILITY;
  // Two Players shows the same pose in both halves.
  const signalId = readSignal(screen.queryByTestId('player-bottom') ?? undefined);
  const option = pickItem(
    options.filter((candidate) => isOptionFor(candidate, signalId) === isCorrectIntended),
    random,
  );
  // The two-player options use a gesture detector, which has no press event.
  await fireEvent(option, option.props.onAccessibilityTap ? 'accessibilityTap' : 'press');
}

function getButtonWeight(button) {
  if (EXIT_LABEL.test(getLabel(button))) return 0.1;
  return COURSE_LABEL.test(getLabel(button)) ? 4 : 1;
}

async function advanceToNextDeadline(app) {
  await act(() => app.clock.advanceTime(app.clock.getDeadlines()[0] - app.clock.getTime()));
}

function incrementSlider(slider) {
  return fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
}

/**
 * Returns the actions that are possible now, each with a selection weight. The weights favor
 * answering over leaving, so that a walk finishes quizzes and games. Reset is never confirmed,
 * so any loss of saved progress is a fault.
 */
export function getUserActions(app, random) {
  const elements = findReachableControls();
  const options = elements.filter(isOption);
  const buttons = elements.filter((element) => isButton(element) && getLabel(element) !== 'Reset');
  const input = elements.find(isInput);
  const slider = elements.find(isSlider);
  const isAnswering = options.length > 0;
  const isWaiting = !isAnswering && app.clock.getDeadlines().length > 0;
  const isPlaying = isAnswering || (isWaiting && !input);

  return [
    [isAnswering, 100, () => pickOption(options, random)],
    [isWaiting, isPlaying ? 100 : 10, () => advanceToNextDeadline(app)],
    [
      buttons.length > 0,
      isPlaying ? 1 : 20,
      () => fireEvent.press(pickWeightedItem(buttons, getButtonWeight, random)),
    ],
    [input, 10, () => fireEvent.changeText(input, pickItem(TEXTS, random))],
    [slider, 10, () => incrementSlider(slider)],
    [router.canGoBack(), 1, () => act(router.back)],
    [router.canGoBack(), 1, () => act(router.dismissAll)],
    [true, 1, () => app.advanceTime(random() * MAX_IDLE_MS)],
    [true, 1, () => act(app.appState.deactivateApp)],
  ]
    .filter(([isPossible]) => isPossible)
    .map(([, weight, runAction]) => ({ weight, runAction }));
}

/** Returns an action that opens the next link each time, so that a long walk opens every link. */
export function createLinkAction() {
  let linkCount = 0;
  return {
    weight: 1,
    runAction: () => act(() => router.navigate(LINKS[linkCount++ % LINKS.length])),
  };
}
