/** `stroke` is an index into the kanji's paths, and `drawn` an index into the drawing. */
export type Fault =
  /** `stroke` is the first of the `count` that were left out. */
  | { kind: 'missing'; stroke: number; count: number }
  /** `drawn` is the first of the `count` that the kanji does not have. */
  | { kind: 'extra'; drawn: number; count: number }
  /** `stroke` was due, and what was `drawn` in its turn is the later stroke `drawnAs`. */
  | { kind: 'order'; stroke: number; drawn: number; drawnAs: number }
  | { kind: 'backwards'; stroke: number; drawn: number }
  /** This stroke has the wrong shape, length or place. */
  | { kind: 'shape'; stroke: number; drawn: number }
  /** Too much differs to blame one stroke. This one differs most. */
  | { kind: 'different'; stroke: number; drawn: number };

/** One line for the learner, who counts strokes from 1. */
export function describeFault(fault: Fault): string {
  switch (fault.kind) {
    case 'missing':
      return fault.count === 1
        ? `Stroke ${fault.stroke + 1} is missing.`
        : `${fault.count} strokes are missing, starting with stroke ${fault.stroke + 1}.`;
    case 'extra':
      return fault.count === 1
        ? `Your stroke ${fault.drawn + 1} is one too many.`
        : `You drew ${fault.count} strokes too many, starting with your stroke ${fault.drawn + 1}.`;
    case 'order':
      return `Stroke ${fault.stroke + 1} comes before stroke ${fault.drawnAs + 1}.`;
    case 'backwards':
      return `Stroke ${fault.stroke + 1} was drawn backwards: start from its other end.`;
    case 'shape':
      return `Check the shape, length and place of stroke ${fault.stroke + 1}.`;
    case 'different':
      return `That looks like a different kanji. Stroke ${fault.stroke + 1} differs most.`;
  }
}
