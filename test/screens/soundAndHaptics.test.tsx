import { createAppSettings } from '../fakes/fakeRecords';
import { createFakeStorage } from '../fakes/fakeStorage';
import { answerQuestions } from './support/quiz';
import { renderApp } from './support/renderApp';

function renderQuiz(settingChanges) {
  const storage = createFakeStorage({ appSettings: createAppSettings(settingChanges) });
  return renderApp('/lessons/1/quiz', { storage });
}

it.each([
  {
    sound: true,
    haptics: true,
    expectedSounds: ['correct', 'wrong'],
    expectedHaptics: ['success', 'error'],
  },
  { sound: false, haptics: true, expectedSounds: [], expectedHaptics: ['success', 'error'] },
  { sound: true, haptics: false, expectedSounds: ['correct', 'wrong'], expectedHaptics: [] },
])(
  'follows the settings sound: $sound and haptics: $haptics',
  async ({ sound, haptics, expectedSounds, expectedHaptics }) => {
    const app = await renderQuiz({ sound, haptics });

    await answerQuestions(app, 1, 2);

    expect(app.feedback.playSound.mock.calls.flat()).toEqual(expectedSounds);
    expect(app.feedback.playHaptic.mock.calls.flat()).toEqual(expectedHaptics);
  },
);

it('loads no sound while Sound is off', async () => {
  const app = await renderQuiz({ sound: false });

  expect(app.feedback.preloadSounds).not.toHaveBeenCalled();
});

it.each([
  [8, 'celebration'],
  [7, 'wrong'],
])('ends a quiz with %i correct answers on the sound %s', async (correctCount, expectedSound) => {
  const app = await renderQuiz();

  await answerQuestions(app, correctCount);

  expect(app.feedback.playSound).toHaveBeenLastCalledWith(expectedSound);
});
