import { centreOf, mean, minus, type Point } from './geometry';
import { strokeAt, type Stroke } from './stroke';
import { MAX_SLANT, MAX_STRETCH, STIFFNESS } from './thresholds';

export interface Pair {
  model: Stroke;
  drawn: Stroke;
}

/** Where some strokes' ink lies, and its variance across and down. */
function inkOf(strokes: Stroke[]) {
  const centre = centreOf(strokes.map(stroke => stroke.centre));
  const variance = (axis: 0 | 1) =>
    mean(
      strokes,
      stroke =>
        (stroke.centre[axis] - centre[axis]) ** 2 + mean(stroke.outline, point => point[axis] ** 2),
    );
  const across = variance(0);
  const down = variance(1);
  // Without this, the wobble of 一 would be stretched to the height of the model's.
  const floor = STIFFNESS * (across + down);
  return { centre, across: across + floor, down: down + floor };
}

function transformed(strokes: Stroke[], from: Point, to: Point, linear: (point: Point) => Point) {
  return strokes.map(({ index, centre, outline }) => {
    const moved = linear(minus(centre, from));
    return strokeAt(index, [to[0] + moved[0], to[1] + moved[1]], outline.map(linear));
  });
}

/**
 * Moves and stretches a drawing so that its ink lies as the model's does.
 * Order and direction play no part, so a mistake in either cannot be aligned away.
 */
export function fitted(drawing: Stroke[], model: Stroke[]): Stroke[] {
  const from = inkOf(drawing);
  const to = inkOf(model);
  const wanted = Math.sqrt((to.across * from.down) / (to.down * from.across)) || 1;
  const stretch = Math.max(1 / MAX_STRETCH, Math.min(MAX_STRETCH, wanted));
  const ink = stretch ** 2 * from.across + from.down;
  const down = ink ? Math.sqrt((to.across + to.down) / ink) : 1;
  const across = stretch * down;
  return transformed(drawing, from.centre, to.centre, point => [
    point[0] * across,
    point[1] * down,
  ]);
}

/** Removes the slant and tilt, up to a limit, that set the paired strokes apart. */
export function straightened(drawing: Stroke[], pairs: Pair[]): Stroke[] {
  const ink = inkOf(drawing);
  const lean = (axis: 0 | 1, other: 0 | 1, variance: number) => {
    const covariance = mean(pairs, ({ model, drawn }) =>
      mean(drawn.outline, (point, index) => {
        const target = model.centre[axis] + (model.outline[index]?.[axis] ?? 0);
        const lever = drawn.centre[other] + point[other] - ink.centre[other];
        return (target - drawn.centre[axis] - point[axis]) * lever;
      }),
    );
    return variance ? Math.max(-MAX_SLANT, Math.min(MAX_SLANT, covariance / variance)) : 0;
  };
  const slant = lean(0, 1, ink.down);
  const tilt = lean(1, 0, ink.across);
  return transformed(drawing, ink.centre, ink.centre, point => [
    point[0] + slant * point[1],
    point[1] + tilt * point[0],
  ]);
}
