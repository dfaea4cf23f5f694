import { getItemAt, removeDuplicates } from '../collections';
import { DIGITS, getSignal, SIGNALS, type Signal, type SignalId } from '../signals/signals';

export type Lesson = {
  readonly number: number;
  readonly title: string;
  readonly chars: readonly SignalId[];
};

const DIGIT_IDS = DIGITS.map((signal) => signal.id);
const IDS_EXCEPT_CANCEL = SIGNALS.map((signal) => signal.id).filter((id) => id !== 'CANCEL');

export const LESSONS: readonly Lesson[] = [
  { number: 1, title: 'First flags', chars: ['A', 'B', 'C', 'D'] },
  { number: 2, title: 'The other side', chars: ['E', 'F', 'G'] },
  { number: 3, title: 'Second circle', chars: ['H', 'I', 'K', 'L', 'M', 'N'] },
  { number: 4, title: 'Third circle', chars: ['O', 'P', 'Q', 'R', 'S'] },
  { number: 5, title: 'Fourth circle', chars: ['T', 'U', 'Y'] },
  { number: 6, title: 'The last five', chars: ['J', 'V', 'W', 'X', 'Z'] },
  { number: 7, title: 'Numbers', chars: ['NUM', ...DIGIT_IDS] },
  { number: 8, title: 'Full review', chars: ['CANCEL', ...IDS_EXCEPT_CANCEL] },
];

export const LESSON_COUNT = LESSONS.length;
export const NUMBERS_LESSON_NUMBER = 7;
export const FINAL_LESSON_NUMBER = 8;

export function getLesson(lessonNumber: number): Lesson {
  return getItemAt(LESSONS, lessonNumber - 1);
}

/** Returns the lesson that a route parameter names exactly, if any. */
export function parseLessonParameter(parameter: unknown): Lesson | undefined {
  return LESSONS.find((lesson) => String(lesson.number) === parameter);
}

/** Returns each signal of `lessons` once. */
export function getLessonSignals(lessons: readonly Lesson[]): Signal[] {
  return removeDuplicates(lessons.flatMap((lesson) => lesson.chars)).map(getSignal);
}
