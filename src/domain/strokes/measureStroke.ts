import { svgPathProperties } from 'svg-path-properties';
import type { Point } from './geometry';

/** The side of the square that stroke paths are drawn in. */
export const STROKE_BOX = 109;

/** What an animation needs: the length of the dash to draw, and where the pen comes down. */
export function measureStroke(path: string): { length: number; start: Point } {
  const properties = new svgPathProperties(path);
  // `getPointAtLength` is many times slower.
  const { x, y } = properties.getParts()[0]?.start ?? { x: 0, y: 0 };
  return { length: properties.getTotalLength(), start: [x, y] };
}
