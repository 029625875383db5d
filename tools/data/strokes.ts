// Usage: npx tsx tools/data/strokes.ts
import { svgPathProperties } from 'svg-path-properties';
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

/** The start, then two control points and an end for each curve, all absolute. */
function controlPoints(path: string): number[][] {
  return new svgPathProperties(path).getParts().flatMap(({ start, details }, index) => {
    if (details[0] !== 'C') throw new Error(`Only curves can be packed: ${path}`);
    const [, ...numbers] = details;
    const points = [numbers.slice(0, 2), numbers.slice(2, 4), numbers.slice(4)];
    return index === 0 ? [[start.x, start.y], ...points] : points;
  });
}

/** Rounds before taking differences, so that the error does not add up along a stroke. */
function relativeSteps(path: string): number[] {
  const points = controlPoints(path).map(pair => pair.map(n => Math.round(n * STEPS_PER_UNIT)));
  return points.flatMap((point, index) => {
    const curveStart = points[Math.floor((index - 1) / 3) * 3];
    return point.map((value, axis) => value - (curveStart?.[axis] ?? 0));
  });
}

const kanjiVg = readKanjiVg();
const table = new Map<string, string>();
for (const [character, paths] of kanjiVg) {
  table.set(strokesKey(character), packStrokes(paths.map(relativeSteps)));
}
console.log(`${table.size} characters`);
writeGenerated('strokes', NOTICE, {
  ...shardModules('strokes', table, SHARD_COUNT),
  characters: `export const characters: string = ${JSON.stringify([...kanjiVg.keys()].sort().join(''))};`,
});
