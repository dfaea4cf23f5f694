import type { ReadFailure } from '@/domain/records/records';

export const shellStrings = {
  saveFailed: "Couldn't save progress",
  continueWithoutSaving: 'Continue without saving',
  readFailures: {
    readError: {
      title: 'Couldn’t load your progress',
      description:
        'Nothing has been erased. Try again, or carry on without saving and leave your progress as it is.',
    },
    newerVersion: {
      title: 'Your progress needs a newer app',
      description:
        'It was saved by a newer version of Two Flags. Update the app to open it, or carry on without saving.',
    },
  } satisfies Record<ReadFailure, { title: string; description: string }>,
  notFoundTitle: 'This link leads nowhere',
  notFoundDescription: 'There’s no such page in Two Flags. Head home and pick up from there.',
  crashTitle: 'Something went wrong',
  crashDescription: 'Two Flags ran into a problem. Your saved progress is safe.',
};
