import { sampleCourse } from '../course/sampleCourse';
import { smallCourse } from '../smallCourse';
import { createStandIn, type Account } from '../standIn';

const DAY = 86_400_000;
const NOW = Date.parse('2031-02-28T23:45:00Z');
const standIn = createStandIn({ subjects: sampleCourse('http://127.0.0.1:4181'), now: () => NOW });
const typesOf = (ids: number[]) => [...new Set(ids.map(id => standIn.subject(id).object))].sort();
const kanjiOfLevel = (account: Account) =>
  standIn
    .subjects()
    .filter(
      ({ object, data }) =>
        object === 'kanji' && data.level === account.user().level && !data.hidden_at,
    )
    .map(({ id }) => account.assignment(id)?.data);

describe.each([
  ['demo', 4, 60, 20],
  ['veteran', 60, 1000, 100],
] as const)('the %s learner', (preset, level, due, lessons) => {
  const account = standIn.createAccount({ preset });

  it(`is on level ${level}, with ${due} reviews due and ${lessons} lessons waiting`, () => {
    expect([
      account.user().level,
      account.dueSubjectIds().length,
      account.lessonSubjectIds().length,
    ]).toEqual([level, due, lessons]);
    expect(kanjiOfLevel(account).filter(kanji => kanji?.passed_at).length).toBeLessThan(
      0.9 * kanjiOfLevel(account).length,
    );
  });

  it('has unlocked exactly what the rules allow, in a possible order', () => {
    const live = new Map(
      standIn
        .subjects()
        .filter(({ data }) => !data.hidden_at)
        .map(({ id, data }) => [id, data as any]),
    );
    const wrong = [...live].filter(([id, subject]) => {
      const passes = (subject.component_subject_ids ?? [])
        .filter((part: number) => live.has(part))
        .map((part: number) => account.assignment(part)?.data.passed_at);
      const data = account.assignment(id)?.data;
      if (subject.level > level || !passes.every(Boolean)) return data !== undefined;
      if (!data) return true;
      const dates = [
        ...passes.sort(),
        data.unlocked_at,
        data.started_at,
        data.passed_at,
        data.burned_at,
      ].filter(Boolean);
      return (
        dates.join() !== [...dates].sort().join() ||
        Date.parse(dates.at(-1)) > NOW ||
        (data.srs_stage >= 5 && !data.passed_at)
      );
    });
    expect(wrong.map(([id]) => id)).toEqual([]);
  });
});

it('shows the demo learner a little of everything', () => {
  const account = standIn.createAccount({ preset: 'demo' });
  const due = account.dueSubjectIds();
  expect(typesOf(due)).toEqual(['kana_vocabulary', 'kanji', 'radical', 'vocabulary']);
  expect(due.some(id => standIn.subject(id).data.characters === null)).toBe(true);
  expect(typesOf(account.lessonSubjectIds())).toEqual(['kanji', 'radical', 'vocabulary']);
  const kanji = kanjiOfLevel(account);
  expect(kanji.some(data => !data)).toBe(true);
  expect(kanji.some(data => data?.passed_at)).toBe(true);
  expect(kanji.filter(data => data?.started_at).length).toBeGreaterThan(kanji.length / 2);
  const hours = account
    .assignments()
    .map(({ data }) => Date.parse(data.available_at!))
    .filter(at => at > NOW && at < NOW + DAY);
  expect(new Set(hours).size).toBeGreaterThan(12);
  expect(
    account
      .statistics()
      .some(({ data }) => data.meaning_incorrect >= 5 && data.meaning_current_streak === 1),
  ).toBe(true);
  expect(account.studyMaterials().some(({ data }) => data.meaning_synonyms.length > 0)).toBe(true);
  expect(account.studyMaterials().some(({ data }) => data.meaning_note)).toBe(true);
});

it('gives the same demo on any date, and another for another seed', () => {
  const dueOn = (now: number, seed?: number) =>
    createStandIn({ subjects: standIn.subjects(), now: () => now })
      .createAccount({ preset: 'demo', seed })
      .dueSubjectIds();
  expect(dueOn(NOW - 1234.567 * DAY)).toEqual(dueOn(NOW));
  expect(dueOn(NOW, 2)).not.toEqual(dueOn(NOW));
});

it('gives the veteran one reset, one long break, and as much work as is asked', () => {
  const account = standIn.createAccount({ preset: 'veteran', due: 5000, lessons: 500 });
  expect([
    account.dueSubjectIds().length,
    account.lessonSubjectIds().length,
    account.resets().length,
  ]).toEqual([5000, 500, 1]);
  const levels = account
    .levelProgressions()
    .map(({ data }) => data)
    .filter(data => !data.abandoned_at);
  expect(levels).toHaveLength(60);
  expect(
    levels.filter(data => Date.parse(data.passed_at!) - Date.parse(data.unlocked_at!) > 30 * DAY),
  ).toHaveLength(1);
});

it('arranges a scene with nothing else in it', () => {
  let now = NOW;
  const account = createStandIn({
    subjects: smallCourse({ levels: 6 }),
    now: () => now,
  }).createAccount({ preset: 'demo' });
  account.arrange({ due: [4, 79], lessons: [9], clearOthers: true });
  now += 29 * DAY;
  expect([account.dueSubjectIds(), account.lessonSubjectIds(), account.user().level]).toEqual([
    [4, 79],
    [9],
    6,
  ]);
});
