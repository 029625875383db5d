import * as v from 'valibot';
import { loadStrokes } from '../../src/data/strokes';
import { describeFault } from '../../src/domain/strokes/fault';
import { gradeWriting } from '../../src/domain/strokes/gradeWriting';
import type { CreateGrader } from './grader';

const Coordinate = v.pipe(v.number(), v.finite());
const Line = v.object({
  character: v.pipe(v.string(), v.trim()),
  strokes: v.array(v.array(v.tuple([Coordinate, Coordinate]))),
});

export const createGrader: CreateGrader = async () => async input => {
  const line = v.safeParse(Line, input);
  if (!line.success) {
    const [issue] = line.issues;
    throw new Error(`${v.getDotPath(issue) ?? 'Expected {character, strokes}'}: ${issue.message}`);
  }
  const { character, strokes } = line.output;
  const paths = await loadStrokes(character);
  if (!paths) throw new Error(`There are no strokes for ${JSON.stringify(character)}`);
  const verdict = gradeWriting(strokes, paths);
  return verdict.accepted ? verdict : { ...verdict, message: describeFault(verdict.fault) };
};
