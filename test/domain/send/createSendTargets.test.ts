import { createSendTargets } from '@/domain/send/createSendTargets';
import { getSignal } from '@/domain/signals/signals';

import { createSeededRandom } from '../../../dev/seededRandom';

/** Returns the targets of 100 sessions, each session as one string of ids. */
function createSessions(learnedIds) {
  return Array.from({ length: 100 }, (_, seed) =>
    createSendTargets([...learnedIds].map(getSignal), createSeededRandom(seed))
      .map((signal) => signal.id)
      .join(''),
  );
}

test('a session asks ten learned signals', () => {
  expect(createSessions('ABCD').filter((ids) => !/^[A-D]{10}$/.test(ids))).toEqual([]);
});

test('consecutive targets never share a pose', () => {
  expect(createSessions('ABCD1').filter((ids) => /(.)\1|A1|1A/.test(ids))).toEqual([]);
});

test('a session covers each of four learned signals', () => {
  expect(createSessions('ABCD').filter((ids) => new Set(ids).size < 4)).toEqual([]);
});
