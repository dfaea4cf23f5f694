import type { Page } from '@playwright/test';

import { fillTextField, getText, selectChoice, tapButton } from './app';
import { DIGITS_BY_LETTER, findPoseName, readArmAngles } from './poses';

/** Shorter than the motionless part of a rest at Real pace. */
const SAMPLE_INTERVAL_MS = 48;

/** Selects `choices` on the Practice setup screen and starts the run. */
export async function startPractice(page: Page, choices: readonly string[]): Promise<void> {
  for (const choice of choices) await selectChoice(page, choice);
  await tapButton(page, 'Start');
}

/** Samples the arms until the playback ends, and returns the poses that they held. */
async function readHeldPoses(page: Page): Promise<string[]> {
  const poseNames: string[] = [];
  let previousName: string | undefined;
  let heldSampleCount = 0;
  while (!(await getText(page, 'Sent').isVisible())) {
    await page.clock.runFor(SAMPLE_INTERVAL_MS);
    const name = findPoseName(await readArmAngles(page));
    heldSampleCount = name === previousName ? heldSampleCount + 1 : 1;
    // A transition can pass through another pose, but not for two samples.
    if (name && heldSampleCount === 2) poseNames.push(name);
    previousName = name;
  }
  return poseNames;
}

/** Reads a message of one word from the drawn arms. NUM opens a number and J closes it. */
export async function readTransmission(page: Page): Promise<string> {
  let text = '';
  let isInNumber = false;
  for (const name of await readHeldPoses(page)) {
    if (name === 'NUM') isInNumber = true;
    else if (isInNumber && name === 'J') isInNumber = false;
    else text += isInNumber ? DIGITS_BY_LETTER[name] : name;
  }
  return text;
}

export async function submitAnswer(page: Page, text: string): Promise<void> {
  await fillTextField(page, text);
  await tapButton(page, 'Submit');
}
