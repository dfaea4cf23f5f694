import { createRange } from '@/domain/collections';
import { RECORD_SCHEMAS } from '@/infrastructure/storage/schemas';

import { createCharStat, createLessonRow } from '../fakes/fakeRecords';

describe('lesson progress', () => {
  const parseRows = (...rows) => RECORD_SCHEMAS.lessonProgress.parse(rows);

  it.each([4, -1, 1.5, '2', null])('keeps a completion whose cardIndex is %j', (cardIndex) => {
    expect(parseRows(createLessonRow(1, { status: 'completed', cardIndex }))).toMatchObject([
      { status: 'completed', cardIndex: 0 },
    ]);
  });

  it('keeps the index of the last card', () => {
    expect(parseRows(createLessonRow(1, { cardIndex: 3 }))).toMatchObject([{ cardIndex: 3 }]);
  });

  it('gives each missing field its default', () => {
    expect(parseRows({ lessonNumber: 2 })).toEqual([
      {
        lessonNumber: 2,
        status: 'available',
        cardIndex: 0,
        bestQuizPct: 0,
        attempts: 0,
        updatedAt: '1970-01-01T00:00:00.000Z',
      },
    ]);
  });

  it('derives an invalid status from a passing best percentage', () => {
    expect(parseRows(createLessonRow(1, { status: 7, bestQuizPct: 80 }))).toMatchObject([
      { status: 'completed' },
    ]);
  });

  it.each([null, 'row', {}, { lessonNumber: 0 }, { lessonNumber: 9 }])(
    'drops only the unusable row %j',
    (row) => {
      expect(parseRows(row, createLessonRow(1))).toEqual([createLessonRow(1)]);
    },
  );

  it('keeps the last of two rows for one lesson', () => {
    expect(parseRows(createLessonRow(1), createLessonRow(1, { attempts: 2 }))).toMatchObject([
      { attempts: 2 },
    ]);
  });
});

describe('quiz attempts', () => {
  const parseRows = (...rows) => RECORD_SCHEMAS.quizAttempts.parse(rows);

  it('limits the correct count to the total', () => {
    expect(parseRows({ lessonNumber: 1, correct: 12, total: 10 })).toMatchObject([{ correct: 10 }]);
  });

  it('replaces a date that cannot be formatted', () => {
    expect(parseRows({ lessonNumber: 1, at: 'yesterday' })).toMatchObject([
      { at: '1970-01-01T00:00:00.000Z' },
    ]);
  });

  it('keeps the newest 500', () => {
    const rows = parseRows(
      ...createRange(501).map((index) => ({ id: `${index}`, lessonNumber: 1 })),
    );

    expect([rows.length, rows[0].id]).toEqual([500, '1']);
  });
});

describe('character statistics', () => {
  const parseRows = (...rows) => RECORD_SCHEMAS.charStats.parse(rows);

  it('drops only the row of an unknown signal', () => {
    expect(parseRows(createCharStat('?'), createCharStat('A'))).toEqual([createCharStat('A')]);
  });

  it('raises the seen count to the correct count', () => {
    expect(parseRows(createCharStat('A', { seen: 1, correct: 3 }))).toMatchObject([{ seen: 3 }]);
  });

  it('drops only the invalid confusion counts', () => {
    const confusionCounts = { A: 1, B: 2, C: -1, D: 'x', '?': 4 };

    expect(parseRows(createCharStat('A', { confusionCounts }))[0].confusionCounts).toEqual({
      B: 2,
    });
  });
});

describe('an invalid field takes its default', () => {
  it('in the practice settings', () => {
    const data = { content: 'words', speed: 'warp', length: 9, wordCount: 0, learnedOnly: 'yes' };

    expect(RECORD_SCHEMAS.practiceSettings.parse(data)).toEqual({
      content: 'words',
      speed: 'slow',
      length: 4,
      wordCount: 1,
      learnedOnly: false,
    });
  });

  it('in the game record', () => {
    expect(RECORD_SCHEMAS.gameRecord.parse({ bestScore: 7, bestAt: 3, gamesPlayed: -1 })).toEqual({
      bestScore: 7,
      bestAt: null,
      gamesPlayed: 0,
    });
  });

  it('in the app settings', () => {
    expect(RECORD_SCHEMAS.appSettings.parse({ hints: 0, sound: false, lastLesson: 9 })).toEqual({
      hints: true,
      sound: false,
      haptics: true,
      lastLesson: null,
    });
  });
});
