import fc from 'fast-check';
import type { Point } from '../strokes/geometry';
import { measureStroke } from '../strokes/measureStroke';
import { inkPath } from './inkPath';
import { addStroke, blankSheet, check, isTraced, nextSheet, takeBack, toggleGuide } from './sheet';

const ONE = ['M10 50c30 0 60 0 90 0'];
const RIGHT: Point[] = [[10, 50], [100, 52]]; // prettier-ignore
const BACKWARDS = [...RIGHT].reverse();

test('a stroke that has had the guide under it makes a tracing, until it is taken back', () => {
  const fromMemory = addStroke(blankSheet(false), RIGHT);
  expect(isTraced(fromMemory)).toBe(false);
  expect(isTraced(toggleGuide(toggleGuide(fromMemory)))).toBe(true);

  const hidden = toggleGuide(addStroke(blankSheet(true), RIGHT));
  expect(isTraced(hidden)).toBe(true);
  expect(isTraced(addStroke(takeBack(hidden), RIGHT))).toBe(false);
});

test.each([
  { guide: true, stroke: RIGHT, next: false },
  { guide: true, stroke: BACKWARDS, next: true },
  { guide: false, stroke: BACKWARDS, next: false },
])('the guide stays only after a tracing that failed (%#)', ({ guide, stroke, next }) => {
  expect(nextSheet(check(addStroke(blankSheet(guide), stroke), ONE))).toEqual(blankSheet(next));
});

test('any stroke, a tap included, gives ink that can be replayed from where it began', () => {
  const coordinate = fc.integer({ min: -20, max: 130 });
  const line = fc.uniqueArray(fc.tuple(coordinate, coordinate), { minLength: 1, selector: String });
  fc.assert(
    fc.property(line, points => {
      const { length, start } = measureStroke(inkPath(points));
      expect(length).toBeGreaterThan(0);
      expect(start[0]).toBeCloseTo(points[0]![0]);
      expect(start[1]).toBeCloseTo(points[0]![1]);
    }),
    { seed: 1 },
  );
});
