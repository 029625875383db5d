import type { Point } from '../strokes/geometry';
import { gradeWriting, type WritingVerdict } from '../strokes/gradeWriting';

/** One go at writing a kanji. */
export interface Sheet {
  strokes: Point[][];
  guide: boolean;
  /** How many strokes, from the first, have had the guide under them. */
  guided: number;
  verdict: WritingVerdict | null;
}

export const blankSheet = (guide: boolean): Sheet => ({
  strokes: [],
  guide,
  guided: 0,
  verdict: null,
});

function edited({ guide, guided }: Sheet, strokes: Point[][]): Sheet {
  const { length } = strokes;
  return { strokes, guide, guided: guide ? length : Math.min(guided, length), verdict: null };
}

export const addStroke = (sheet: Sheet, stroke: Point[]) =>
  edited(sheet, [...sheet.strokes, stroke]);

export const takeBack = (sheet: Sheet) => edited(sheet, sheet.strokes.slice(0, -1));

export const toggleGuide = (sheet: Sheet) =>
  edited({ ...sheet, guide: !sheet.guide }, sheet.strokes);

export const check = (sheet: Sheet, paths: string[]): Sheet => ({
  ...sheet,
  verdict: gradeWriting(sheet.strokes, paths),
});

/** Hiding the guide again does not make a drawing one from memory. */
export const isTraced = (sheet: Sheet) => sheet.guided > 0;

/** What follows a checked sheet: the guide goes once it has been followed rightly. */
export const nextSheet = (sheet: Sheet) => blankSheet(isTraced(sheet) && !sheet.verdict?.accepted);
