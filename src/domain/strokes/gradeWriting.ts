import type { Pair } from './align';
import type { Fault } from './fault';
import { bendOf, distance, type Point } from './geometry';
import {
  backwardness,
  byLook,
  cost,
  firstUnmatched,
  inTurn,
  meanCost,
  overlaid,
  shapeError,
} from './matching';
import { drawnStrokes, modelStrokes, type Stroke } from './stroke';
import { findWrongDetail } from './tellingDetails';
import {
  CORNER_BEND,
  DOT_DIRECTION_MARGIN,
  DOT_RADIUS,
  MAX_DISPLACEMENT,
  MAX_LONE_SHAPE_ERROR,
  MAX_OVERALL_ERROR,
  MAX_SHAPE_ERROR,
  ORDER_MARGIN,
  STRAIGHT_BEND,
} from './thresholds';

export type WritingVerdict = { accepted: true } | { accepted: false; fault: Fault };

const isDot = (stroke: Stroke) => stroke.radius < DOT_RADIUS;

const isBackwards = (pair: Pair) =>
  backwardness(pair) > (isDot(pair.model) ? DOT_DIRECTION_MARGIN : 0);

function isMisshapen({ model, drawn }: Pair, maxShapeError: number): boolean {
  if (distance(model.centre, drawn.centre) > MAX_DISPLACEMENT) return true;
  if (isDot(model) && isDot(drawn)) return false;
  const bends = [bendOf(model.outline), bendOf(drawn.outline)];
  if (Math.max(...bends) > CORNER_BEND && Math.min(...bends) < STRAIGHT_BEND) return true;
  return shapeError(model, drawn) > maxShapeError;
}

const indicesOf = ({ model, drawn }: Pair) => ({ stroke: model.index, drawn: drawn.index });

const worstOf = (pairs: Pair[]) =>
  pairs.reduce((a, b) => (cost(b.model, b.drawn) > cost(a.model, a.drawn) ? b : a));

function findFault(kanji: Stroke[], drawing: Stroke[]): Fault | null {
  const count = Math.abs(kanji.length - drawing.length);
  if (drawing.length < kanji.length) {
    return { kind: 'missing', stroke: firstUnmatched(kanji, drawing), count };
  }
  if (drawing.length > kanji.length) {
    return { kind: 'extra', drawn: firstUnmatched(drawing, kanji), count };
  }

  const aligned = overlaid(kanji, drawing);
  const asDrawn = inTurn(kanji, aligned);
  const bestFit = byLook(kanji, aligned);
  const moved = asDrawn.filter((pair, turn) => pair.drawn !== bestFit[turn]?.drawn);
  const saving = (meanCost(asDrawn) - meanCost(bestFit)) * kanji.length;
  const outOfTurn = saving > ORDER_MARGIN * moved.length ? moved[0] : undefined;
  const pairs = outOfTurn ? bestFit : asDrawn;

  // Shape comes first: order and direction mean nothing in another kanji.
  const doubtful = pairs.filter(pair => isMisshapen(pair, MAX_SHAPE_ERROR));
  const misshapen = doubtful.find(pair => isMisshapen(pair, MAX_LONE_SHAPE_ERROR));
  if (misshapen && doubtful.length === 1) return { kind: 'shape', ...indicesOf(misshapen) };
  if (doubtful.length > 1 || Math.sqrt(meanCost(pairs)) > MAX_OVERALL_ERROR) {
    return { kind: 'different', ...indicesOf(worstOf(pairs)) };
  }
  const takenFor = bestFit.find(pair => pair.drawn === outOfTurn?.drawn);
  if (outOfTurn && takenFor) {
    return { kind: 'order', ...indicesOf(outOfTurn), drawnAs: takenFor.model.index };
  }
  const backwards = pairs.find(isBackwards);
  if (backwards) return { kind: 'backwards', ...indicesOf(backwards) };
  const detail = findWrongDetail(pairs);
  return detail ? { kind: 'shape', ...indicesOf(detail) } : null;
}

/** Marks a drawing, at any scale and with y pointing down, against a kanji's stroke paths. */
export function gradeWriting(drawn: Point[][], paths: string[]): WritingVerdict {
  const fault = findFault(modelStrokes(paths), drawnStrokes(drawn));
  return fault ? { accepted: false, fault } : { accepted: true };
}
