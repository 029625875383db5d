import type { Pair } from './align';
import { cross, distance, lengthOf, mean, minus, type Point } from './geometry';
import type { Stroke } from './stroke';
import {
  NEARBY,
  PLAINLY_APART,
  PLAINLY_CROSSES,
  PLAINLY_LONGER,
  SIMPLE_KANJI_STROKES,
  TOUCHING,
} from './thresholds';

const pointsOf = ({ centre, outline }: Stroke) =>
  outline.map((point): Point => [centre[0] + point[0], centre[1] + point[1]]);

function segmentsOf(stroke: Stroke) {
  const points = pointsOf(stroke);
  return points.slice(1).map((end, index) => {
    const start = points[index] ?? end;
    return { start, step: minus(end, start), length: distance(start, end) };
  });
}

/** How far a stroke sticks out past another, on its shorter side. 0 if they do not cross. */
function overhang(stroke: Stroke, other: Stroke): number {
  const total = lengthOf(stroke.outline);
  const obstacles = segmentsOf(other);
  let travelled = 0;
  let longest = 0;
  for (const { start, step, length } of segmentsOf(stroke)) {
    for (const obstacle of obstacles) {
      const gap = minus(obstacle.start, start);
      const turn = cross(step, obstacle.step);
      const here = cross(gap, obstacle.step) / turn;
      const there = cross(gap, step) / turn;
      if (!(here >= 0 && here <= 1 && there >= 0 && there <= 1)) continue;
      const before = travelled + here * length;
      longest = Math.max(longest, Math.min(before, total - before));
    }
    travelled += length;
  }
  return longest;
}

/** How near either end of a stroke comes to another stroke. */
function endGap(stroke: Stroke, other: Stroke): number {
  const ends = pointsOf(stroke).filter((_, index, all) => index === 0 || index === all.length - 1);
  return Math.min(...pointsOf(other).flatMap(point => ends.map(end => distance(end, point))));
}

const plainlyCrosses = (a: Stroke, b: Stroke) =>
  overhang(a, b) > PLAINLY_CROSSES && overhang(b, a) > PLAINLY_CROSSES / 2;

const stopsAt = (a: Stroke, b: Stroke) => endGap(a, b) < NEARBY && overhang(a, b) < TOUCHING;

const isUpright = ({ outline }: Stroke) =>
  mean(outline, point => Math.abs(point[1]) - Math.abs(point[0])) > 0;

/** 牛 against 午, or 力 against 刀. A bar that overshoots seldom makes another kanji. */
const crossingDiffers = (a: Pair, b: Pair) =>
  isUpright(a.model) &&
  ((plainlyCrosses(a.model, b.model) && stopsAt(a.drawn, b.drawn)) ||
    (plainlyCrosses(a.drawn, b.drawn) && stopsAt(a.model, b.model)));

/** 八 against 入. */
function meetingDiffers(a: Pair, b: Pair): boolean {
  const gaps = (['model', 'drawn'] as const).map(side =>
    Math.min(endGap(a[side], b[side]), endGap(b[side], a[side])),
  );
  return Math.min(...gaps) < NEARBY / 2 && Math.max(...gaps) > PLAINLY_APART;
}

const isBar = ({ outline, radius }: Stroke) =>
  outline.every(point => Math.abs(point[1]) < radius / 3);

const plainlyLonger = (a: Stroke, b: Stroke) => a.radius > PLAINLY_LONGER * b.radius;

/** 士 against 土, or 末 against 未. */
const barsTradeLengths = (a: Pair, b: Pair) =>
  isBar(a.model) &&
  isBar(b.model) &&
  plainlyLonger(b.model, a.model) &&
  plainlyLonger(a.drawn, b.drawn);

/** The first stroke that is wrong in one of the details that tell simple kanji apart. */
export function findWrongDetail(pairs: Pair[]): Pair | undefined {
  if (pairs.length > SIMPLE_KANJI_STROKES) return undefined;
  const differs = (a: Pair, b: Pair) =>
    barsTradeLengths(a, b) || crossingDiffers(a, b) || (pairs.length === 2 && meetingDiffers(a, b));
  return pairs.find(a => pairs.some(b => a !== b && differs(a, b)));
}
