import { createRange } from '@/domain/collections';
import { appendQuizAttempt, applyGameScore } from '@/domain/records/records';

const OLD_TIMESTAMP = '2027-02-01T09:00:00.000Z';
const NEW_TIMESTAMP = '2027-03-01T12:00:00.000Z';
const GAME_RECORD = { bestScore: 4, bestAt: OLD_TIMESTAMP, gamesPlayed: 2 };

it('keeps the newest 500 quiz attempts', () => {
  const storedAttempts = createRange(500).map((index) => ({ id: `${index}` }));

  const attempts = appendQuizAttempt(storedAttempts, { id: '500' });

  expect([attempts.length, attempts[0].id, attempts.at(-1).id]).toEqual([500, '1', '500']);
});

it('replaces the best score with a higher one', () => {
  expect(applyGameScore(GAME_RECORD, 5, NEW_TIMESTAMP)).toEqual({
    bestScore: 5,
    bestAt: NEW_TIMESTAMP,
    gamesPlayed: 3,
  });
});

it.each([4, 0])('only counts the game when a best score of 4 is followed by %i', (score) => {
  expect(applyGameScore(GAME_RECORD, score, NEW_TIMESTAMP)).toEqual({
    bestScore: 4,
    bestAt: OLD_TIMESTAMP,
    gamesPlayed: 3,
  });
});
