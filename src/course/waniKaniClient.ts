import type { Jottings } from '../domain/studyMaterial';
import { HOUR, SECOND } from '../domain/time';
import type {
  CollectionName,
  Collections,
  CourseApi,
  Page,
  PageQuery,
  PassOver,
} from './courseApi';
import { unreachable } from './courseError';
import { createTransport, type TransportOptions } from './transport';
import {
  readAssignment,
  readMaterial,
  readProgression,
  readReset,
  readSrsSystem,
  readStatistic,
} from './wire/records';
import { readCollection, readDueReport, readLearner, readReview } from './wire/replies';
import { readSubject } from './wire/subjects';

type Reader<Item> = (resource: { object: string }) => Item | null;

interface Endpoint<Item> {
  path: string;
  read: Reader<Item>;
}

/** Most collections are named after the one kind of record that is read from them. */
const listOf = <Item>(object: string, read: Reader<Item>): Endpoint<Item> => ({
  path: `${object}s`,
  read: resource => (resource.object === object ? read(resource) : null),
});

const ENDPOINTS: { [C in CollectionName]: Endpoint<Collections[C]> } = {
  subjects: { path: 'subjects', read: readSubject },
  assignments: listOf('assignment', readAssignment),
  statistics: listOf('review_statistic', readStatistic),
  materials: listOf('study_material', readMaterial),
  progressions: listOf('level_progression', readProgression),
  resets: listOf('reset', readReset),
  srsSystems: listOf('spaced_repetition_system', readSrsSystem),
};

const failPage: PassOver = () => {
  throw unreachable();
};

export function createWaniKaniClient(options: TransportOptions): CourseApi {
  const { apiUrl, clock } = options;
  const request = createTransport(options);

  async function fetchPage<Item>(
    url: string,
    read: Reader<Item>,
    afterId: number,
    passOver: PassOver,
  ): Promise<Page<Item>> {
    const reply = readCollection(await request('GET', url));
    const ids = reply.data.map(resource => resource.id);
    const lastId = ids.at(-1) ?? afterId;
    const nextUrl = reply.pages.next_url;
    // Pages climb by id, so one that does not is a loop.
    if ((nextUrl || ids.length) && lastId <= afterId) throw unreachable();
    // Taken at its word, a list that has lost its records would empty the cache.
    if (lastId <= 0 && reply.total_count > 0) throw unreachable();
    return {
      ids,
      records: readEach(reply.data, read, passOver),
      total: reply.total_count,
      newestChange: reply.data_updated_at,
      next: nextUrl ? () => fetchPage(nextUrl, read, lastId, passOver) : null,
    };
  }

  return {
    learner: async () => readLearner(await request('GET', `${apiUrl}/user`)),

    page(collection, query, passOver = failPage) {
      const { path, read } = ENDPOINTS[collection];
      return fetchPage(
        `${apiUrl}/${path}${queryString(query)}`,
        read,
        query.afterId ?? -1,
        passOver,
      );
    },

    // A browser may not be allowed to read the Date header, so bodies tell the time too.
    async dueReport() {
      const answeredAt = clock.awaitReply();
      const report = readDueReport(await request('GET', `${apiUrl}/summary`));
      answeredAt(report.hour, HOUR);
      return report;
    },

    async startLesson(assignmentId, doneAt) {
      const assignment = { started_at: timestamp(doneAt) };
      return readAssignment(
        await request('PUT', `${apiUrl}/assignments/${assignmentId}/start`, { assignment }),
      );
    },

    async submitReview({ assignmentId, wrongMeaning, wrongReading, doneAt }) {
      const review = {
        assignment_id: assignmentId,
        incorrect_meaning_answers: wrongMeaning,
        incorrect_reading_answers: wrongReading,
        created_at: timestamp(doneAt),
      };
      const answeredAt = clock.awaitReply();
      const { createdAt, ...updated } = readReview(
        await request('POST', `${apiUrl}/reviews`, { review }),
      );
      if (doneAt === null) answeredAt(createdAt, SECOND);
      return updated;
    },

    async createMaterial(subjectId, jottings) {
      const study_material = { subject_id: subjectId, ...materialFields(jottings) };
      return readMaterial(await request('POST', `${apiUrl}/study_materials`, { study_material }));
    },

    async updateMaterial(id, jottings) {
      const study_material = materialFields(jottings);
      return readMaterial(
        await request('PUT', `${apiUrl}/study_materials/${id}`, { study_material }),
      );
    },
  };
}

function* readEach<Item>(
  resources: { id: number; object: string }[],
  read: Reader<Item>,
  passOver: PassOver,
): Iterable<Item> {
  for (const resource of resources) {
    let item = null;
    try {
      item = read(resource);
    } catch {
      passOver(resource.id);
    }
    if (item) yield item;
  }
}

function queryString({ changedAfter, afterId, ids, subjectIds }: PageQuery): string {
  const pairs = Object.entries({
    updated_after: changedAfter,
    page_after_id: afterId,
    ids: ids?.join(','),
    subject_ids: subjectIds?.join(','),
  }).flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []));
  return pairs.length ? `?${pairs.join('&')}` : '';
}

const timestamp = (time: number | null) =>
  time === null ? undefined : new Date(time).toISOString();

const materialFields = (jottings: Partial<Jottings>) => ({
  meaning_synonyms: jottings.synonyms,
  meaning_note: jottings.meaningNote,
  reading_note: jottings.readingNote,
});
