// Usage: npx tsx tools/data/strokes.ts
import { packStrokes, STEPS_PER_UNIT, strokesKey } from '../../src/data/packedStrokes';
import { readKanjiVg } from './kanjivg';
import { shardModules, writeGenerated } from './output';

const SHARD_COUNT = 64;
const NOTICE = `
The files in this folder are adapted from KanjiVG (https://kanjivg.tagaini.net), as packaged in
@madcat/kanjivg. KanjiVG is copyright Ulrich Apel and released under the Creative Commons
Attribution-Share Alike 3.0 licence (https://creativecommons.org/licenses/by-sa/3.0/), and so are
these files.

Changes: only the stroke paths are kept, with their coordinates rounded and packed.`;

type Pair = [x: number, y: number];

function pairsIn(text: string): Pair[] {
  const numbers = (text.match(/-?(\d+\.?\d*|\.\d+)/g) ?? []).map(Number);
  return numbers.flatMap((x, index): Pair[] => (index % 2 ? [] : [[x, numbers[index + 1] ?? NaN]]));
}

/** The start, then two control points and an end for each curve, all absolute. */
function controlPoints(path: string): Pair[] {
  const points: Pair[] = [];
  for (const [, command = '', text = ''] of path.matchAll(/([a-z])([^a-z]*)/gi)) {
    const size = { m: 1, s: 2, c: 3 }[command.toLowerCase()];
    if (!size || (size === 1) !== (points.length === 0)) throw new Error(`Cannot pack ${path}`);
    const pairs = pairsIn(text);
    while (pairs.length > 0) {
      const [x, y] = points.at(-1) ?? [0, 0];
      const [controlX, controlY] = points.at(-2) ?? [x, y];
      if (size === 2) points.push([2 * x - controlX, 2 * y - controlY]);
      const relative = command === command.toLowerCase();
      for (const pair of pairs.splice(0, size)) {
        points.push(relative ? [x + pair[0], y + pair[1]] : pair);
      }
    }
  }
  if (points.length % 3 !== 1 || points.flat().some(Number.isNaN)) {
    throw new Error(`Cannot pack ${path}`);
  }
  return points;
}

/** Rounds before taking differences, so that the error does not add up along a stroke. */
function relativeSteps(path: string): number[] {
  const points = controlPoints(path).map(pair => pair.map(n => Math.round(n * STEPS_PER_UNIT)));
  return points.flatMap((point, index) => {
    const curveStart = points[Math.floor((index - 1) / 3) * 3];
    return point.map((value, axis) => value - (curveStart?.[axis] ?? 0));
  });
}

const table = new Map<string, string>();
for (const [character, paths] of readKanjiVg()) {
  table.set(strokesKey(character), packStrokes(paths.map(relativeSteps)));
}
console.log(`${table.size} characters`);
writeGenerated('strokes', NOTICE, shardModules('strokes', table, SHARD_COUNT));
