import type { SubjectResource } from '../course/subjectResource';
import { found } from './refusal';
import { stampAfter, timestamp, type Timestamp } from './time';

const TYPE_ORDER = { radical: 0, kanji: 1, vocabulary: 2, kana_vocabulary: 2 };

const inLessonOrder = (a: SubjectResource, b: SubjectResource) =>
  a.data.level - b.data.level ||
  TYPE_ORDER[a.object] - TYPE_ORDER[b.object] ||
  a.data.lesson_position - b.data.lesson_position;

export const componentIds = ({ data }: SubjectResource) =>
  'component_subject_ids' in data ? data.component_subject_ids : [];

export const hasReading = ({ object }: SubjectResource) =>
  object === 'kanji' || object === 'vocabulary';

function indexed(subjects: readonly SubjectResource[]) {
  const live = subjects.filter(subject => !subject.data.hidden_at).sort(inLessonOrder);
  const groupedBy = (keysOf: (subject: SubjectResource) => number[]) => {
    const groups = new Map<number, SubjectResource[]>();
    for (const subject of live) {
      for (const key of keysOf(subject)) {
        if (!groups.get(key)?.push(subject)) groups.set(key, [subject]);
      }
    }
    return groups;
  };
  return {
    live,
    all: [...subjects].sort((a, b) => a.id - b.id),
    byId: new Map(subjects.map(subject => [subject.id, subject])),
    byLevel: groupedBy(subject => [subject.data.level]),
    byComponent: groupedBy(componentIds),
    lastStamp: subjects.reduce<Timestamp>(
      (last, { data_updated_at }) => (data_updated_at > last ? data_updated_at : last),
      timestamp(0),
    ),
  };
}

/** The course, indexed. Edits never touch the array or the resources that it was given. */
export function createCatalogue(subjects: readonly SubjectResource[], now: () => number) {
  let index = indexed(subjects);
  return {
    /** Hidden ones too, in ascending id. */
    all: () => index.all,
    /** Not hidden, in lesson order. */
    live: () => index.live,
    find: (id: number) => index.byId.get(id),
    get: (id: number) => found(index.byId.get(id)),
    atLevel: (level: number) => index.byLevel.get(level) ?? [],
    builtFrom: (componentId: number) => index.byComponent.get(componentId) ?? [],
    lastLevel: () => index.live.at(-1)?.data.level ?? 1,
    publish(subject: SubjectResource) {
      const stamped = { ...subject, data_updated_at: stampAfter(index.lastStamp, now()) };
      index = indexed([...index.all.filter(({ id }) => id !== subject.id), stamped]);
      return stamped;
    },
  };
}

export type Catalogue = ReturnType<typeof createCatalogue>;
