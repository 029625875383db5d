import { centreOf, dot, mean, minus, resampled, sizeOf, thinned, type Point } from './geometry';
import { STROKE_BOX } from './measureStroke';
import { TAP_SIZE, TREMOR } from './thresholds';
import { tracePath } from './tracePath';

const SAMPLES = 10;

/** A stroke as the grader compares it: where it is, apart from what it looks like. */
export interface Stroke {
  /** Its place among the paths, or in the drawing. */
  index: number;
  centre: Point;
  /** Evenly spaced along the stroke, and relative to its centre. */
  outline: Point[];
  /** The outline's root mean square: about 0.3 of a straight stroke's length. */
  radius: number;
}

export function strokeAt(index: number, centre: Point, outline: Point[]): Stroke {
  return { index, centre, outline, radius: Math.sqrt(mean(outline, point => dot(point, point))) };
}

function toStroke(index: number, line: Point[]): Stroke {
  const points = resampled(line, SAMPLES);
  const centre = centreOf(points);
  return strokeAt(
    index,
    centre,
    points.map(point => minus(point, centre)),
  );
}

const inUnits = (line: Point[], origin: Point, unit: number) =>
  line.map((point): Point => [(point[0] - origin[0]) / unit, (point[1] - origin[1]) / unit]);

/** False for NaN, and for numbers so large that subtracting them would overflow. */
const isUsable = (point: Point) => Math.abs(point[0]) + Math.abs(point[1]) < Number.MAX_VALUE / 2;

export const modelStrokes = (paths: string[]): Stroke[] =>
  paths.map((path, index) => toStroke(index, inUnits(tracePath(path), [0, 0], STROKE_BOX)));

/** Leaves out strokes without a usable point. A tap gets a radius of 0. */
export function drawnStrokes(drawing: Point[][]): Stroke[] {
  const lines = drawing.map(line => line.filter(isUsable));
  const points = lines.flat();
  const size = sizeOf(points) || 1;
  return lines.flatMap((raw, index) => {
    if (raw.length === 0) return [];
    const line = inUnits(raw, points[0] ?? [0, 0], size);
    if (sizeOf(line) >= TAP_SIZE) return toStroke(index, thinned(line, TREMOR));
    return strokeAt(index, centreOf(line), resampled([[0, 0]], SAMPLES));
  });
}

/** The mean product of two outlines, point for point: high when they run the same way. */
export function agreement(a: Stroke, b: Stroke, direction: 'forwards' | 'backwards'): number {
  const last = direction === 'forwards' ? 0 : SAMPLES - 1;
  let sum = 0;
  for (let index = 0; index < SAMPLES; index++) {
    const p = a.outline[index];
    const q = b.outline[last ? last - index : index];
    if (p && q) sum += p[0] * q[0] + p[1] * q[1];
  }
  return sum / SAMPLES;
}
