import fc from 'fast-check';
import { HOUR } from '../time';
import { planReviews, type Candidate } from './plans';
import { resultsOf } from './results';
import { everything, REVIEW_SORTS, type ReviewSetup, type ReviewSort } from './reviewSetup';
import { canUndo, percentCorrect, promptOf, remainingCount, type Session } from './session';
import { answer, begin, countAsWrong, moveOn, retry, skip, undo, wrapUp } from './steps';

const NOW = 1000 * HOUR;
const srsSystems = [
  { id: 1, intervals: [0, 4, 8, 23, 47, 167, 335, 719, 2879].map(hours => hours * HOUR) },
];

type Sketch = Partial<Candidate> & { stage?: number; dueFor?: number };

const due = (sketches: Sketch[]): Candidate[] =>
  sketches.map(({ stage = 1, dueFor = 1, ...rest }, index) => ({
    subjectId: index + 1,
    type: 'radical',
    level: 1,
    srsSystemId: 1,
    passed: false,
    misses: null,
    ticket: {
      assignmentId: index,
      stage,
      unlockedAt: 0,
      availableAt: NOW - dueFor * HOUR,
      reviews: 0,
    },
    ...rest,
  }));

const many = (count: number, sketch: Sketch = {}) => Array.from({ length: count }, () => sketch);
const plan = (sketches: Sketch[], setup: Partial<ReviewSetup> = {}, seed = 1) =>
  planReviews(
    due(sketches),
    { ...everything('random'), ...setup },
    { level: 5, now: NOW, srsSystems, seed },
  );
const start = (...args: Parameters<typeof plan>) => begin(plan(...args));
const right = (session: Session) => moveOn(answer(session, 'correct'));
const wrong = (session: Session) => moveOn(answer(session, 'wrong'));
const asked = (session: Session) => promptOf(session)!.subjectId;

function playOut(session: Session) {
  const prompts = [];
  for (; promptOf(session); session = right(session)) prompts.push(promptOf(session)!);
  return prompts;
}

describe('a plan', () => {
  const MIXED: Sketch[] = [
    { type: 'kana_vocabulary', level: 2, stage: 7, dueFor: 30 },
    { type: 'kanji', level: 5, stage: 2, dueFor: 20 },
    { type: 'radical', level: 3, stage: 5, dueFor: 200 },
    { type: 'radical', level: 5, stage: 1, dueFor: 2 },
  ];
  const idsOf = (setup: Partial<ReviewSetup>) =>
    plan(MIXED, setup).cards.map(card => card.subjectId);

  test.each<[ReviewSort, number[]]>([
    ['level', [1, 3]],
    ['stage', [4, 2, 3, 1]],
    ['oldest', [3, 1, 2, 4]],
    ['levelUp', [4, 2]],
    ['overdue', [2, 3, 4, 1]],
  ])('sorted by %s begins %j', (sort, first) => {
    expect(idsOf({ sort }).slice(0, first.length)).toEqual(first);
  });

  test('sorted by type ends with kanji, then words', () => {
    expect(idsOf({ sort: 'type' }).slice(2)).toEqual([2, 1]);
  });

  test.each<[Partial<ReviewSetup>, number[]]>([
    [{ kinds: ['vocabulary'] }, [1]],
    [{ lowestLevel: 3, highestLevel: 4 }, [3]],
    [{ stageGroups: ['guru', 'master'] }, [1, 3]],
    [{ currentLevelOnly: true, highestLevel: 2 }, [2, 4]],
    [{ sort: 'oldest', limit: 2 }, [1, 3]],
  ])('with %j holds %j', (setup, ids) => {
    expect(idsOf(setup).sort()).toEqual(ids);
  });

  test('asks radicals and kana words for a meaning only', () => {
    const questions = plan(MIXED, { sort: 'stage' }).cards.map(card => [...card.questions].sort());
    expect(questions).toEqual([['meaning'], ['meaning', 'reading'], ['meaning'], ['meaning']]);
  });
});

test('a session works on ten items at once, and asks a miss again soon', () => {
  const session = start(many(30));
  expect(session.progress.inPlay).toHaveLength(10);
  const returnsAt = playOut(wrong(session)).findIndex(
    prompt => prompt.subjectId === asked(session),
  );
  expect(returnsAt).toBeGreaterThanOrEqual(3);
  expect(returnsAt).toBeLessThanOrEqual(5);
});

test('a missed question returns at once when nothing else is left in its group', () => {
  const session = start([{ level: 1 }, { level: 2 }], { sort: 'level' });
  expect(asked(wrong(session))).toBe(1);
});

test('back-to-back asks both halves of an item together', () => {
  const ids = playOut(start(many(12, { type: 'kanji' }), { backToBack: true })).map(
    prompt => prompt.subjectId,
  );
  expect(ids.filter((_, index) => index % 2 === 0)).toEqual(
    ids.filter((_, index) => index % 2 === 1),
  );
});

test('a skipped item goes to the end of the whole queue, past later groups', () => {
  const session = start([{ level: 1 }, ...many(14, { level: 2 })], { sort: 'level' });
  expect(playOut(skip(session)).findIndex(prompt => prompt.subjectId === 1)).toBe(14);
});

test('the last item, and one that has been marked, cannot be skipped', () => {
  for (const session of [start(many(1)), answer(start(many(3)), 'wrong')]) {
    expect(skip(session)).toBe(session);
  }
});

test('undo brings the question back from the next card, until another answer is submitted', () => {
  const session = start(many(5));
  const next = wrong(session);
  expect(percentCorrect(next.progress)).toBe(0);
  expect(promptOf(undo(next))).toEqual(promptOf(session));
  expect(percentCorrect(undo(next).progress)).toBeNull();
  expect([canUndo(right(next)), canUndo(retry(next)), canUndo(undo(next))]).toEqual([
    false,
    false,
    false,
  ]);
});

test('wrapping up keeps only the items with a counted answer, skipped ones too', () => {
  const session = start(many(20, { type: 'kanji' }));
  expect(promptOf(wrapUp(session))).toBeNull();
  expect(promptOf(wrapUp(undo(wrong(session))))).toBeNull();

  const together = start(many(20, { type: 'kanji' }), { backToBack: true });
  const wrapped = wrapUp(wrong(skip(right(together))));
  expect(remainingCount(wrapped)).toBe(2);
  expect(playOut(wrapped)).toHaveLength(3);
});

test('whatever the learner does, each item gives one result with its own misses, in order', () => {
  const item = fc.record({
    type: fc.constantFrom('radical', 'kanji', 'vocabulary'),
    level: fc.integer({ min: 1, max: 4 }),
  });
  const action = fc.constantFrom('right', 'right', 'wrong', 'recount', 'undo', 'skip');
  const sort = fc.constantFrom(...(Object.keys(REVIEW_SORTS) as ReviewSort[]));
  const property = fc.property(
    fc.array(item, { minLength: 1, maxLength: 25, size: 'max' }),
    fc.array(action, { maxLength: 80, size: 'max' }),
    sort,
    fc.boolean(),
    (items, actions, sort, backToBack) => {
      let session = start(items, { sort, backToBack });
      const misses: string[] = [];
      const results = [];
      const levels = [];
      for (let step = 0; promptOf(session); step++) {
        const { subjectId, question } = promptOf(session)!;
        levels.push(items[subjectId - 1].level);
        const act = actions[step] ?? 'right';
        if (act === 'skip') session = skip(session);
        else if (act === 'undo') {
          if (canUndo(session)) misses.pop();
          session = undo(session);
        } else {
          if (act !== 'right') misses.push(`${subjectId} ${question}`);
          session =
            act === 'recount'
              ? countAsWrong(answer(session, 'close'))
              : answer(session, act === 'right' ? 'correct' : 'wrong');
          results.push(...resultsOf(session));
          session = moveOn(session);
        }
      }

      const count = (key: string) => misses.filter(miss => miss === key).length;
      expect(results.sort((a, b) => a.subjectId - b.subjectId)).toMatchObject(
        items.map((_, index) => ({
          subjectId: index + 1,
          work: {
            wrongMeaning: count(`${index + 1} meaning`),
            wrongReading: count(`${index + 1} reading`),
          },
        })),
      );
      expect(session.progress.wrong).toBe(misses.length);
      if (sort === 'level' && !actions.includes('skip')) expect(levels).toEqual([...levels].sort());
    },
  );
  fc.assert(property, { seed: 1, numRuns: 400 });
});
