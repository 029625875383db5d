export type Point = [x: number, y: number];

// Points are indexed rather than destructured, which is several times faster on Hermes.
export const minus = (a: Point, b: Point): Point => [a[0] - b[0], a[1] - b[1]];
export const dot = (a: Point, b: Point) => a[0] * b[0] + a[1] * b[1];
export const cross = (a: Point, b: Point) => a[0] * b[1] - a[1] * b[0];
export const squaredDistance = (a: Point, b: Point) => (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2;
export const distance = (a: Point, b: Point) => Math.sqrt(squaredDistance(a, b));

export function mean<T>(items: readonly T[], value: (item: T, index: number) => number): number {
  return items.reduce((sum, item, index) => sum + value(item, index), 0) / items.length;
}

export const centreOf = (points: Point[]): Point => [
  mean(points, point => point[0]),
  mean(points, point => point[1]),
];

export function lengthOf(line: Point[]): number {
  return line.reduce((sum, point, index) => sum + distance(point, line[index - 1] ?? point), 0);
}

/** The longer side of the points' bounding box. */
export function sizeOf(points: Point[]): number {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    left = Math.min(left, point[0]);
    right = Math.max(right, point[0]);
    top = Math.min(top, point[1]);
    bottom = Math.max(bottom, point[1]);
  }
  return Math.max(right - left, bottom - top);
}

/** How far a line strays from the straight one through its ends. */
export function bendOf(line: Point[]): number {
  const [start, end] = [line[0], line[line.length - 1]];
  if (!start || !end) return 0;
  const chord = minus(end, start);
  const length = distance(start, end);
  const straying = (point: Point) =>
    length ? Math.abs(cross(chord, minus(point, start))) / length : distance(point, start);
  return Math.max(...line.map(straying));
}

/** Drops points within `gap` of the last one kept, so that a trembling finger adds no length. */
export function thinned(line: Point[], gap: number): Point[] {
  let kept: Point | undefined;
  return line.filter((point, index) => {
    if (kept && index < line.length - 1 && squaredDistance(point, kept) < gap * gap) return false;
    kept = point;
    return true;
  });
}

/** `count` points at equal distances along a line, from its start to its end. */
export function resampled(line: Point[], count: number): Point[] {
  const step = lengthOf(line) / (count - 1);
  const points: Point[] = [];
  let travelled = 0;
  line.forEach((from, index) => {
    const to = line[index + 1] ?? from;
    const length = distance(from, to);
    const isLast = index === line.length - 1;
    while (points.length < count && (isLast || points.length * step < travelled + length)) {
      const share = isLast ? 0 : (points.length * step - travelled) / length;
      points.push([from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])]);
    }
    travelled += length;
  });
  return points;
}
