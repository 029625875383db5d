import {
  due,
  hours,
  kanji,
  lesson,
  levelOf,
  passed,
  radical,
  several,
} from '../../../testing/forecast';
import { bestCase } from './bestCase';

const now = hours(7.55);

describe('the best case, at 07:33', () => {
  test.each([
    ['a last review, when it is due', [kanji(1, due(4, 30))], hours(30)],
    ['a last review that is overdue, now', [kanji(1, due(4, 2))], now],
    ['the waits after the current one', [kanji(1, due(2, 10))], hours(10 + 23 + 47)],
    ['an overdue review from this hour', [kanji(1, due(3, 1))], hours(7 + 47)],
    ['a waiting lesson from this hour', [kanji(1, lesson)], hours(7 + 82)],
    ['the short table of the first levels', [kanji(1, lesson, { srsSystemId: 2 })], hours(7 + 37)],
    [
      'a locked kanji after its slowest component',
      [radical(1, due(4, 9)), radical(2, due(3, 9)), kanji(3, null, { componentIds: [1, 2] })],
      hours(9 + 47 + 82),
    ],
    [
      'a component by its own table',
      [radical(1, lesson, { level: 2, srsSystemId: 2 }), kanji(2, null, { componentIds: [1] })],
      hours(7 + 37 + 82),
    ],
    [
      'an assignment that was never unlocked as locked',
      [radical(1, lesson), kanji(2, { ...lesson, unlockedAt: null }, { componentIds: [1] })],
      hours(7 + 82 + 82),
    ],
    [
      'no wait for a component that passed and fell back',
      [radical(1, { ...due(2, 9), passedAt: 1 }), kanji(2, null, { componentIds: [1] })],
      hours(7 + 82),
    ],
    [
      'no wait for a component that was added after the kanji unlocked',
      [radical(1, lesson), kanji(2, lesson, { componentIds: [1] })],
      hours(7 + 82),
    ],
  ])('counts %s', (_, items, at) => {
    expect(bestCase(levelOf(items), now)).toMatchObject({ kind: 'nextLevel', at });
  });

  test('with 25 of 30 passed, needs 27 and is dated by the second to pass', () => {
    const rest = [50, 20, 40, 30].map(hour => kanji(hour, due(4, hour)));
    expect(bestCase(levelOf([...several(25, 100, passed), ...rest, kanji(1, null)]), now)).toEqual({
      kind: 'nextLevel',
      progress: { passed: 25, total: 30, needed: 27 },
      at: hours(30),
    });
  });

  test('counts kanji of this level only, which have passed once or stand at Guru', () => {
    const items = [
      kanji(1, { ...due(3, 9), passedAt: 1 }),
      kanji(2, due(5, 9)),
      kanji(3, passed, { level: 7 }),
      radical(4, passed),
      ...several(16, 10, null),
    ];
    expect(bestCase(levelOf(items), now)).toMatchObject({
      progress: { passed: 2, total: 18, needed: 17 },
    });
  });
});

describe('accounts with their own wording', () => {
  const progress = { passed: 0, total: 1, needed: 1 };
  test.each([
    [{ level: 60 }, { kind: 'lastLevel', progress, at: hours(9) }],
    [
      { level: 3, maxLevelGranted: 3 },
      { kind: 'lastGrantedLevel', progress, at: hours(9) },
    ],
    [{ level: 4, maxLevelGranted: 3 }, { kind: 'capped' }],
    [
      { level: 8, vacationStartedAt: 1 },
      { kind: 'vacation', progress },
    ],
  ])('%j', (learner, expected) => {
    const items = [kanji(1, due(4, 9), { level: learner.level })];
    expect(bestCase(levelOf(items, learner), now)).toEqual(expected);
  });

  test('a level with no kanji has no forecast', () => {
    expect(bestCase(levelOf([radical(1, lesson)]), now)).toEqual({ kind: 'noKanji' });
  });

  test('a kanji whose component has moved to a later level is one that cannot pass', () => {
    const stranded = [radical(1, null, { level: 9 }), kanji(2, null, { componentIds: [1] })];
    expect(bestCase(levelOf(stranded), now)).toEqual({ kind: 'blocked', progress });
    const withSpare = levelOf([...stranded, ...several(9, 10, due(1, 200))]);
    expect(bestCase(withSpare, now)).toMatchObject({ at: hours(200 + 78) });
  });

  test('a finished level 60 has no date', () => {
    const level = levelOf([kanji(1, passed, { level: 60 })], { level: 60 });
    expect(bestCase(level, now)).toEqual({ kind: 'passed', progress: { ...progress, passed: 1 } });
  });
});
