import type { Pair, PracticeItem } from '../domain/practice/plan';
import {
  DUE_SOON,
  LEECH_LEAST_MISSES,
  LOOK_BACK,
  STANDING_SETS,
  type PracticeSet,
  type SetSizes,
  type StandingSet,
} from '../domain/practice/sets';
import { BURNED_STAGE } from '../domain/srs';
import type { SubjectType } from '../domain/subject';
import { ANY_SUBJECT, dueBy, each, LEARNED, VISIBLE } from './sql';
import type { Storage } from './storage';

// Throughout, ?1 is the time now, and ?2 is a set's level or ids.

const IS_DUE_SOON = `coalesce(${dueBy(`?1 + ${DUE_SOON}`)}, 0)`;

const missesWithin = (period: number) =>
  `answers INDEXED BY misses_by_time WHERE verdict = 'wrong' AND at > ?1 - ${period}`;

const PAIRS = `SELECT DISTINCT subject_id, mix_up_id
  FROM ${missesWithin(LOOK_BACK.mixUps)} AND mix_up_id IS NOT NULL`;

/** Its misses are at least its streak to the power of 1.5, so that a run of hits frees it. */
const keepsMissing = (facet: string) => {
  const [wrong, streak] = [`${facet}_wrong`, `${facet}_streak`];
  return `(${wrong} >= ${LEECH_LEAST_MISSES} AND ${wrong} * ${wrong} >= ${streak} * ${streak} * ${streak})`;
};

const MEMBERS: Record<StandingSet, string> = {
  // Misses in practice are left out, or practising this set would keep it full.
  mistakes: `s.id IN (SELECT subject_id FROM ${missesWithin(LOOK_BACK.mistakes)} AND purpose <> 'practice')`,
  lessons: `s.id IN (
    SELECT subject_id FROM assignments WHERE started_at > ?1 - ${LOOK_BACK.lessons}
    UNION ALL SELECT subject_id FROM outbox WHERE kind = 'lesson' AND done_at > ?1 - ${LOOK_BACK.lessons})`,
  leeches: `a.stage < ${BURNED_STAGE} AND s.id IN (
    SELECT subject_id FROM statistics WHERE ${keepsMissing('meaning')} OR ${keepsMissing('reading')})`,
  mixUps: `s.id IN (WITH pairs AS (${PAIRS}) SELECT subject_id FROM pairs UNION ALL SELECT mix_up_id FROM pairs)`,
  burned: `a.stage = ${BURNED_STAGE}`,
};

const learnedWhere = (condition: string) =>
  `${ANY_SUBJECT} WHERE ${condition} AND ${VISIBLE} AND ${LEARNED}`;

/** What the learner picked is theirs to practise, whether or not it has been taught. */
const CHOSEN = `${ANY_SUBJECT} WHERE s.id IN ${each('?2')} AND ${VISIBLE}`;

export async function readSetSizes(
  storage: Storage,
  now: number,
  chosenIds: number[],
): Promise<SetSizes> {
  const size = `json_object('all', count(*), 'dueSoon', count(*) FILTER (WHERE ${IS_DUE_SOON}))`;
  const standing = STANDING_SETS.map(
    name => `'${name}', json((SELECT ${size} FROM ${learnedWhere(MEMBERS[name])}))`,
  );
  const sizes = await storage.read<SetSizes>(
    `SELECT json_object(${standing.join(', ')},
       'chosen', json_object('all', (SELECT count(*) FROM ${CHOSEN}), 'dueSoon', 0),
       'levels', json((SELECT json_group_object(level, json(size)) FROM (
         SELECT s.level, ${size} AS size FROM ${learnedWhere('1')} GROUP BY s.level))))`,
    now,
    JSON.stringify(chosenIds),
  );
  return sizes as SetSizes;
}

type ItemRow = [
  subjectId: number,
  type: SubjectType,
  characters: string | null,
  hasReading: number,
  recordings: number | null,
  lastAsked: number | null,
];

const ITEM = `json_array(s.id, s.type, s.characters, s.reading IS NOT NULL,
  iif(s.type IN ('vocabulary', 'kana_vocabulary'),
    (SELECT json_array_length(json, '$.recordings') FROM subject_texts WHERE id = s.id), 0),
  (SELECT max(id) FROM answers WHERE subject_id = s.id))`;

function sourceOf(set: PracticeSet): [from: string, argument: string | number | null] {
  if (set.name === 'chosen') return [CHOSEN, JSON.stringify(set.subjectIds)];
  if (set.name === 'level') return [learnedWhere('s.level = ?2'), set.level];
  return [learnedWhere(MEMBERS[set.name]), null];
}

export async function readSet(
  storage: Storage,
  now: number,
  set: PracticeSet,
  includeDue: boolean,
): Promise<PracticeItem[]> {
  const [from, argument] = sourceOf(set);
  const rows = await storage.list<ItemRow>(
    `SELECT json_group_array(${ITEM}) FROM ${from} AND (?3 OR NOT ${IS_DUE_SOON})`,
    now,
    argument,
    Number(includeDue || set.name === 'chosen'),
  );
  return rows.map(row => ({
    subjectId: row[0],
    type: row[1],
    characters: row[2],
    hasReading: !!row[3],
    hasRecording: !!row[4],
    lastAsked: row[5] ?? 0,
  }));
}

export function readMixUpPairs(storage: Storage, now: number): Promise<Pair[]> {
  const sql = `SELECT json_group_array(json_array(subject_id, mix_up_id)) FROM (${PAIRS})`;
  return storage.list(sql, now);
}

export function readRecordingUrls(storage: Storage, ids: number[]) {
  return storage.list<[subjectId: number, url: string]>(
    `SELECT json_group_array(json_array(t.id, recording.value ->> 'url'))
     FROM subject_texts t, json_each(t.json, '$.recordings') recording WHERE t.id IN ${each('?')}`,
    JSON.stringify(ids),
  );
}
