import type { Point } from '../strokes/geometry';

/** A tap is drawn as a line this short, since not every renderer caps one of no length. */
const DOT = 0.1;

const towards = (from: Point, to: Point, share: number) =>
  `${(from[0] + share * (to[0] - from[0])).toFixed(2)} ${(from[1] + share * (to[1] - from[1])).toFixed(2)}`;

/** An SVG path from a stroke's first point to its last, with the corners between them rounded. */
export function inkPath(points: Point[]): string {
  const [first] = points;
  if (!first) return '';
  let path = `M${towards(first, first, 0)}`;
  if (points.length === 1) return `${path}l${DOT} 0`;
  points.forEach((point, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    if (!before) path += `L${towards(point, after ?? point, 1 / 2)}`;
    else if (!after) path += `L${towards(point, point, 0)}`;
    else {
      path += `C${towards(point, before, 1 / 6)} ${towards(point, after, 1 / 6)} ${towards(point, after, 1 / 2)}`;
    }
  });
  return path;
}
