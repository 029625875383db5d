import type { SubjectBrief } from '../domain/subject';
import { readLessonBriefs } from '../storage/lessons';
import { holdingLessonsQuery } from './forecast';
import { findUnshowable } from './images';
import { itemQuery, type Item } from './item';
import type { Query } from './query';

export interface WaitingLessons {
  /** In the course's order. */
  lessons: SubjectBrief[];
  /** Those that hold up the level-up. */
  holdingIds: number[];
}

export const waitingLessonsQuery: Query<WaitingLessons> = {
  topics: ['subjects', 'learner', 'progress', 'outbox'],
  async load(app) {
    const [lessons, holdingIds] = await Promise.all([
      readLessonBriefs(app.storage),
      holdingLessonsQuery.load(app),
    ]);
    return { lessons, holdingIds };
  },
};

export interface Batch {
  ids: number[];
  laterIds: number[];
  /** Radicals left out because their image cannot be had. They stay in the picker. */
  heldBack: number;
}

/** The next batch of the picked lessons that are still waiting. It never changes under the reader. */
export const batchQuery: Query<Batch, [pickedIds: number[]]> = {
  topics: [],
  async load(app, pickedIds) {
    const waiting = new Set((await readLessonBriefs(app.storage)).map(({ id }) => id));
    const open = pickedIds.filter(id => waiting.has(id));
    const unshowable = await findUnshowable(app, open);
    const showable = open.filter(id => !unshowable.has(id));
    const { batchSize } = app.settings.store.getState();
    return {
      ids: showable.slice(0, batchSize),
      laterIds: showable.slice(batchSize),
      heldBack: unshowable.size,
    };
  },
};

/** A whole batch's pages at once, so that turning one never waits. */
export const pagesQuery: Query<Item[], [ids: number[]]> = {
  topics: itemQuery.topics,
  async load(app, ids) {
    const items = await Promise.all(ids.map(id => itemQuery.load(app, id)));
    return items.filter(item => item !== null);
  },
};
