import { loadPitch } from '../data/pitch';
import { loadStrokes } from '../data/strokes';
import { countMisses, type RepeatedMiss, type Standing } from '../domain/standing';
import type { Jottings } from '../domain/studyMaterial';
import type { Subject, SubjectBrief } from '../domain/subject';
import { readTimesConfused } from '../storage/history';
import { readStanding, readTallies, readWrongAnswers, type Tally } from '../storage/itemRecord';
import { readJottings } from '../storage/materials';
import type { Storage } from '../storage/storage';
import { readBriefs, readSubjects } from '../storage/subjects';
import type { Query } from './query';

export type { Tally };

/** Null where there is no data, and `unreachable` where a browser could not fetch it. */
export type Strokes = string[] | null | 'unreachable';

/** All that a lesson teaches of a subject. */
export interface Item {
  subject: Subject;
  jottings: Jottings;
  components: SubjectBrief[];
  lookAlikes: SubjectBrief[];
  /** The earliest level first. */
  usedIn: SubjectBrief[];
  strokes: Strokes;
}

/** An item, and how the learner has fared with it. */
export interface ItemRecord extends Item {
  standing: Standing;
  tallies: { meaning: Tally; reading: Tally } | null;
  misses: RepeatedMiss[];
  confusedWith: { subject: SubjectBrief; times: number }[];
}

async function strokesOf({ type, characters }: Subject): Promise<Strokes> {
  if (type !== 'kanji' || characters === null) return null;
  return loadStrokes(characters).catch(() => 'unreachable' as const);
}

/** Null for a subject that is unknown, hidden or beyond the subscription, as is the next. */
export const itemQuery: Query<Item | null, [subjectId: number]> = {
  topics: ['subjects', 'learner', 'materials'],
  async load({ storage }, id) {
    const [[subject], jottings] = await Promise.all([
      readSubjects(storage, [id]),
      readJottings(storage, id),
    ]);
    if (!subject) return null;
    const [components, lookAlikes, usedIn, strokes] = await Promise.all([
      readBriefs(storage, subject.componentIds),
      readBriefs(storage, subject.lookAlikeIds),
      readBriefs(storage, subject.usedInIds),
      strokesOf(subject),
    ]);
    usedIn.sort((a, b) => a.level - b.level);
    return { subject, jottings, components, lookAlikes, usedIn, strokes };
  },
};

export const itemRecordQuery: Query<ItemRecord | null, [subjectId: number]> = {
  topics: [...itemQuery.topics, 'progress', 'outbox', 'history'],
  async load(app, id) {
    const { storage } = app;
    const [item, standing, tallies, wrongAnswers, confusedWith] = await Promise.all([
      itemQuery.load(app, id),
      readStanding(storage, id),
      readTallies(storage, id),
      readWrongAnswers(storage, id),
      readConfusedWith(storage, id),
    ]);
    if (!item || !standing) return null;
    return { ...item, standing, tallies, misses: countMisses(wrongAnswers), confusedWith };
  },
};

async function readConfusedWith(storage: Storage, id: number) {
  const times = await readTimesConfused(storage, id);
  const subjects = await readBriefs(storage, [...times.keys()]);
  return subjects.map(subject => ({ subject, times: times.get(subject.id) ?? 0 }));
}

export const pitchQuery: Query<number | null, [characters: string, reading: string]> = {
  topics: [],
  load: (_app, characters, reading) => loadPitch(characters, reading).catch(() => null),
};
