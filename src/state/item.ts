import { loadPitch } from '../data/pitch';
import { loadStrokes } from '../data/strokes';
import { countMisses, type RepeatedMiss, type Standing } from '../domain/standing';
import type { Jottings } from '../domain/studyMaterial';
import type { Subject, SubjectBrief } from '../domain/subject';
import { readTimesConfused } from '../storage/history';
import { readStanding, readTallies, readWrongAnswers, type Tally } from '../storage/itemRecord';
import { readJottings } from '../storage/materials';
import { readBriefs, readSubjects } from '../storage/subjects';
import type { Query } from './query';

export type { Tally };

/** All that a lesson teaches of a subject. */
export interface Item {
  subject: Subject;
  jottings: Jottings;
  components: SubjectBrief[];
  lookAlikes: SubjectBrief[];
}

/** An item, and how the learner has fared with it. */
export interface ItemRecord extends Item {
  usedIn: SubjectBrief[];
  tallies: { meaning: Tally; reading: Tally } | null;
  misses: RepeatedMiss[];
  confusedWith: { subject: SubjectBrief; times: number }[];
}

// Each of these three is null for a subject that is unknown, hidden or beyond the subscription.

export const itemQuery: Query<Item | null, [subjectId: number]> = {
  topics: ['subjects', 'learner', 'materials'],
  async load({ storage }, id) {
    const [[subject], jottings] = await Promise.all([
      readSubjects(storage, [id]),
      readJottings(storage, id),
    ]);
    if (!subject) return null;
    const [components, lookAlikes] = await Promise.all([
      readBriefs(storage, subject.componentIds),
      readBriefs(storage, subject.lookAlikeIds),
    ]);
    return { subject, jottings, components, lookAlikes };
  },
};

export const itemRecordQuery: Query<ItemRecord | null, [subjectId: number]> = {
  topics: [...itemQuery.topics, 'progress', 'history'],
  async load(app, id) {
    const { storage } = app;
    const [item, tallies, wrongAnswers, timesConfused] = await Promise.all([
      itemQuery.load(app, id),
      readTallies(storage, id),
      readWrongAnswers(storage, id),
      readTimesConfused(storage, id),
    ]);
    if (!item) return null;
    const [usedIn, confused] = await Promise.all([
      readBriefs(storage, item.subject.usedInIds),
      readBriefs(storage, [...timesConfused.keys()]),
    ]);
    return {
      ...item,
      usedIn: usedIn.sort((a, b) => a.level - b.level),
      tallies,
      misses: countMisses(wrongAnswers),
      confusedWith: confused.map(subject => ({
        subject,
        times: timesConfused.get(subject.id) ?? 0,
      })),
    };
  },
};

export const headlineQuery: Query<
  { subject: SubjectBrief; standing: Standing } | null,
  [subjectId: number]
> = {
  topics: ['subjects', 'learner', 'progress', 'outbox'],
  async load({ storage }, id) {
    const [[subject], standing] = await Promise.all([
      readBriefs(storage, [id]),
      readStanding(storage, id),
    ]);
    return subject && standing ? { subject, standing } : null;
  },
};

/** Null where there is no data, and `unreachable` where a browser could not fetch it. */
export const strokesQuery: Query<string[] | null | 'unreachable', [character: string]> = {
  topics: [],
  load: (_app, character) => loadStrokes(character).catch(() => 'unreachable'),
};

export const pitchQuery: Query<number | null, [characters: string, reading: string]> = {
  topics: [],
  load: (_app, characters, reading) => loadPitch(characters, reading).catch(() => null),
};
