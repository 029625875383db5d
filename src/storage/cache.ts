import type { CollectionName, Collections } from '../course/courseApi';
import { answerKeys } from '../domain/answers/keys';
import { searchEntry } from '../domain/search/searchEntry';
import type { Subject } from '../domain/subject';
import { each, upsert } from './sql';
import type { Topic, Write } from './storage';

// Writes to the copy of the service's collections.

interface Shelf<Item> {
  /** Each has the service's id in its `id` column. */
  tables: string[];
  topic: Topic;
  save(records: Item[]): Write[];
}

/** A collection that is one table, with a row for each record. */
function table<Item>(
  name: string,
  topic: Topic,
  toRow: (record: Item) => Parameters<typeof upsert>[1][number],
): Shelf<Item> {
  return { tables: [name], topic, save: records => upsert(name, records.map(toRow), topic) };
}

const SHELVES: { [C in CollectionName]: Shelf<Collections[C]> } = {
  subjects: {
    tables: ['subjects', 'subject_cores', 'subject_texts', 'search_entries', 'answer_keys'],
    topic: 'subjects',
    save: saveSubjects,
  },
  assignments: table('assignments', 'progress', a => [
    a.subjectId,
    a.id,
    a.stage,
    a.unlockedAt,
    a.startedAt,
    a.availableAt,
    a.passedAt,
    a.hidden,
    a.updatedAt,
  ]),
  statistics: table('statistics', 'progress', r => [
    r.subjectId,
    r.id,
    r.meaningRight,
    r.meaningWrong,
    r.meaningStreak,
    r.readingRight,
    r.readingWrong,
    r.readingStreak,
    r.updatedAt,
  ]),
  materials: table('materials', 'materials', m => [
    m.subjectId,
    m.id,
    JSON.stringify(m.synonyms),
    m.meaningNote,
    m.readingNote,
  ]),
  progressions: table('progressions', 'progress', p => [
    p.id,
    p.level,
    p.unlockedAt,
    p.startedAt,
    p.passedAt,
    p.abandonedAt,
  ]),
  resets: table('resets', 'progress', reset => [reset.id, reset.targetLevel, reset.confirmedAt]),
  srsSystems: table('srs_systems', 'progress', system => [
    system.id,
    JSON.stringify(system.intervals),
  ]),
};

export const CACHE_TABLES = Object.values(SHELVES).flatMap(shelf => shelf.tables);

export function saveRecords<C extends CollectionName>(
  collection: C,
  records: Collections[C][],
): Write[] {
  return records.length ? SHELVES[collection].save(records) : [];
}

/** Deletes the records in a range of ids that a full download showed the service not to have. */
export function dropAbsent(
  collection: CollectionName,
  range: { afterId: number; throughId: number },
  presentIds: number[],
): Write[] {
  const { tables, topic } = SHELVES[collection];
  return tables.map(name => ({
    sql: `DELETE FROM ${name} WHERE id > ?1 AND id <= ?2 AND id NOT IN ${each('?3')}`,
    params: [range.afterId, range.throughId, JSON.stringify(presentIds)],
    topics: [topic],
  }));
}

export function dropAssignments(subjectIds: number[]): Write {
  const sql = `DELETE FROM assignments WHERE subject_id IN ${each('?')}`;
  return { sql, params: [JSON.stringify(subjectIds)], topics: ['progress'] };
}

export function dropProgressFrom(level: number): Write[] {
  return ['assignments', 'statistics', 'open_misses'].map(name => ({
    sql: `DELETE FROM ${name} WHERE subject_id IN (SELECT id FROM subjects WHERE level >= ?)`,
    params: [level],
    topics: ['progress'],
  }));
}

function saveSubjects(subjects: Subject[]): Write[] {
  const cores = [];
  const texts = [];
  for (const subject of subjects) {
    const {
      usedInIds,
      meaningMnemonic,
      meaningHint,
      readingMnemonic,
      readingHint,
      partsOfSpeech,
      sentences,
      recordings,
      ...core
    } = subject;
    cores.push(core);
    texts.push({
      id: subject.id,
      usedInIds,
      meaningMnemonic,
      meaningHint,
      readingMnemonic,
      readingHint,
      partsOfSpeech,
      sentences,
      recordings,
    });
  }
  const asJson = (name: string, objects: object[]) => ({
    sql: `INSERT OR REPLACE INTO ${name} SELECT value ->> 'id', value FROM json_each(?)`,
    params: [JSON.stringify(objects)],
  });
  return [
    ...upsert(
      'subjects',
      subjects.map(s => [
        s.id,
        s.type,
        s.level,
        s.lessonPosition,
        s.srsSystemId,
        s.hidden,
        s.characters,
        s.imageUrl,
        s.primaryMeaning,
        s.primaryReading,
      ]),
      'subjects',
    ),
    asJson('subject_cores', cores),
    asJson('subject_texts', texts),
    ...upsert(
      'search_entries',
      subjects.map(subject => [subject.id, searchEntry(subject)]),
    ),
    {
      sql: `DELETE FROM answer_keys WHERE id IN ${each('?')}`,
      params: [JSON.stringify(subjects.map(subject => subject.id))],
    },
    ...upsert(
      'answer_keys',
      subjects.flatMap(subject => answerKeys(subject).map(key => [subject.id, key])),
    ),
  ];
}
