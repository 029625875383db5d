import * as v from 'valibot';
import { checkAnswer } from '../../src/domain/answers/checkAnswer';
import { diagnoseReading } from '../../src/domain/answers/diagnoseReading';
import { findMixUp } from '../../src/domain/answers/mixUp';
import { facetsOf } from '../../src/domain/subject';
import { loadCourse } from '../loadCourse';
import { attemptsIn } from './attemptsIn';
import type { CreateGrader } from './grader';

const Line = v.object(
  {
    subjectId: v.number('subjectId must be a number.'),
    question: v.picklist(['meaning', 'reading'], 'question must be "meaning" or "reading".'),
    answer: v.string('answer must be a string.'),
  },
  'A line must be an object with subjectId, question and answer.',
);

const EMPTY = { verdict: 'retry', rule: 'empty', reason: 'An empty answer does nothing.' };

export const createGrader: CreateGrader = async ({ subjectsFile }) => {
  const { subjects } = loadCourse(subjectsFile);
  const byId = new Map(subjects.map(subject => [subject.id, subject]));
  const attemptAt = attemptsIn(subjects);

  return input => {
    const { subjectId, question, answer } = v.parse(Line, input);
    const subject = byId.get(subjectId);
    if (!subject) throw new Error(`The course has no subject ${subjectId}.`);
    if (!facetsOf(subject.type).includes(question)) {
      throw new Error(`Subject ${subjectId} is asked for its meaning only.`);
    }
    const attempt = attemptAt(subject, question, answer);
    const verdict = checkAnswer(attempt) ?? EMPTY;
    if (verdict.verdict !== 'wrong') return verdict;

    const mixUp = findMixUp(attempt, new Map());
    return {
      ...verdict,
      mixUp: mixUp && {
        subjectId: mixUp.id,
        characters: mixUp.characters,
        meaning: mixUp.primaryMeaning,
      },
      diagnosis: diagnoseReading(attempt),
    };
  };
};
