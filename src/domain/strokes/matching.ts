import { fitted, straightened, type Pair } from './align';
import { cheapestAssignment } from './cheapestAssignment';
import { mean, squaredDistance } from './geometry';
import { agreement, strokeAt, type Stroke } from './stroke';
import { OUTLINE_WEIGHT, SHAPE_SLACK, SHAPE_WEIGHT } from './thresholds';

/** The mean squared distance between two outlines, whichever way round fits better. */
function outlineCost(a: Stroke, b: Stroke): number {
  const best = Math.max(agreement(a, b, 'forwards'), agreement(a, b, 'backwards'));
  return Math.max(0, a.radius ** 2 + b.radius ** 2 - 2 * best);
}

const sizeOfBoth = (a: Stroke, b: Stroke) => a.radius + b.radius + SHAPE_SLACK;

/** How unlike two strokes look for their size, from 0 to 1. */
export const shapeError = (a: Stroke, b: Stroke) => Math.sqrt(outlineCost(a, b)) / sizeOfBoth(a, b);

/** Squared, so that shifting two strokes together never changes which is taken for which. */
export function cost(a: Stroke, b: Stroke): number {
  const weight = OUTLINE_WEIGHT + SHAPE_WEIGHT / sizeOfBoth(a, b) ** 2;
  return squaredDistance(a.centre, b.centre) + weight * outlineCost(a, b);
}

export const meanCost = (pairs: Pair[]) => mean(pairs, ({ model, drawn }) => cost(model, drawn));

/** Pairs each stroke with the one drawn in its turn. */
export const inTurn = (kanji: Stroke[], drawing: Stroke[]): Pair[] =>
  kanji.flatMap((model, index) => {
    const drawn = drawing[index];
    return drawn ? { model, drawn } : [];
  });

/** Pairs strokes by look and place alone. There must be no fewer in `more` than in `fewer`. */
function partnersOf(more: Stroke[], fewer: Stroke[]): (Stroke | undefined)[] {
  const rows = cheapestAssignment(fewer.map(a => more.map(b => cost(a, b))));
  return rows.map(row => (row === null ? undefined : fewer[row]));
}

export const byLook = (kanji: Stroke[], drawing: Stroke[]): Pair[] =>
  inTurn(
    kanji,
    partnersOf(kanji, drawing).filter(stroke => stroke !== undefined),
  );

/** From -1 for a straight stroke drawn the right way to 1 for one drawn backwards. A tap is 0. */
export function backwardness({ model, drawn }: Pair): number {
  const gain = agreement(model, drawn, 'backwards') - agreement(model, drawn, 'forwards');
  return drawn.radius ? gain / (2 * model.radius * drawn.radius) : 0;
}

function facingForwards(pair: Pair): Pair {
  if (backwardness(pair) <= 0) return pair;
  const { index, centre, outline } = pair.drawn;
  return { ...pair, drawn: strokeAt(index, centre, [...outline].reverse()) };
}

/** Lays a drawing over a kanji with as many strokes. */
export function overlaid(kanji: Stroke[], drawing: Stroke[]): Stroke[] {
  const rough = fitted(drawing, kanji);
  const upright = straightened(rough, byLook(kanji, rough).map(facingForwards));
  return fitted(upright, kanji);
}

/**
 * The first stroke of `more` that `fewer` lacks. The gap is tried in every place, since half a
 * kanji stretched over the whole would match nothing. A tie goes to the latest.
 */
export function firstUnmatched(more: Stroke[], fewer: Stroke[]): number {
  const gap = more.length - fewer.length;
  let best = { misfit: Infinity, strokes: fewer };
  for (let start = fewer.length; start >= 0; start--) {
    const rest = [...more.slice(0, start), ...more.slice(start + gap)];
    const strokes = fitted(fewer, rest);
    const misfit = meanCost(inTurn(rest, strokes));
    if (misfit < best.misfit) best = { misfit, strokes };
  }
  const partners = partnersOf(more, best.strokes);
  return more[partners.indexOf(undefined)]?.index ?? 0;
}
