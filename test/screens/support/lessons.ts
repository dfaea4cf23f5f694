import { screen } from '@testing-library/react-native';

import { createCompletedRows } from '../../fakes/fakeRecords';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { renderApp } from './renderApp';

/** Launches the app at `initialUrl` with lessons 1 to `lessonCount` completed. */
export function renderAfterLessons(lessonCount, initialUrl = '/') {
  const storage = createFakeStorage({ lessonProgress: createCompletedRows(lessonCount) });
  return renderApp(initialUrl, { storage });
}

/** Returns the status of each lesson in the lesson list. */
export function getLessonStatuses() {
  return screen
    .getAllByText(/^(Locked|Available|In progress|Completed)$/)
    .map((badge) => badge.children.join(''));
}
