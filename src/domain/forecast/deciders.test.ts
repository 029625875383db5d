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
import { deciders } from './deciders';

const now = hours(7.5);

test('early in a level the radicals decide, and kanji that are already open can wait', () => {
  const level = levelOf([
    radical(1, lesson),
    radical(2, due(1, 9)),
    radical(3, due(4, 9)),
    radical(4, lesson),
    kanji(10, null, { componentIds: [1, 3] }),
    kanji(11, null, { componentIds: [2] }),
    kanji(12, lesson),
    kanji(13, due(1, 9)),
  ]);
  expect(deciders(level, now)).toEqual({
    lessonIds: [1],
    reviews: [{ at: hours(9), subjectIds: [2] }],
  });
});

test('late in a level the needed kanji decide, soonest first, and the spare ones do not', () => {
  const level = levelOf([
    ...several(24, 100, passed),
    kanji(1, due(4, 20)),
    kanji(2, due(4, 2)),
    kanji(3, due(4, 5)),
    kanji(4, due(2, 9)),
    kanji(5, lesson),
    kanji(6, null),
  ]);
  expect(deciders(level, now)).toEqual({
    lessonIds: [],
    reviews: [
      { at: hours(7), subjectIds: [2, 3] },
      { at: hours(20), subjectIds: [1] },
    ],
  });
});

test('nothing decides on vacation', () => {
  const level = levelOf([kanji(1, lesson)], { vacationStartedAt: 1 });
  expect(deciders(level, now)).toEqual({ lessonIds: [], reviews: [] });
});
