import { svgPathProperties } from 'svg-path-properties';
import type { Point } from './geometry';

const STEPS = [0.2, 0.4, 0.6, 0.8, 1];

/** An SVG path as a line of points. Cubics are evaluated, as `getPointAtLength` is slow. */
export function tracePath(path: string): Point[] {
  const parts = new svgPathProperties(path).getParts();
  return parts.flatMap(({ start, end, details }, index) => {
    const points: Point[] = index === 0 ? [[start.x, start.y]] : [];
    if (details[0] !== 'C') return [...points, [end.x, end.y]];
    for (const t of STEPS) {
      const u = 1 - t;
      const at = (a: number, b: number, c: number, d: number) =>
        u * u * (u * a + 3 * t * b) + t * t * (3 * u * c + t * d);
      points.push([
        at(start.x, details[1], details[3], end.x),
        at(start.y, details[2], details[4], end.y),
      ]);
    }
    return points;
  });
}
