import type { Jottings } from '../domain/studyMaterial';
import { HOUR, SECOND } from '../domain/time';
import type { CollectionName, Collections, CourseApi, Page, PageQuery } from './courseApi';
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

const ENDPOINTS: { [C in CollectionName]: { path: string; read: Reader<Collections[C]> } } = {
  subjects: { path: 'subjects', read: readSubject },
  assignments: { path: 'assignments', read: readAssignment },
  statistics: { path: 'review_statistics', read: readStatistic },
  materials: { path: 'study_materials', read: readMaterial },
  progressions: { path: 'level_progressions', read: readProgression },
  resets: { path: 'resets', read: readReset },
  srsSystems: { path: 'spaced_repetition_systems', read: readSrsSystem },
};

/** How old a time in a reply may be on arrival, which is at most the time-out. */
const REPLY_AGE = 15 * SECOND;

export function createWaniKaniClient(options: TransportOptions): CourseApi {
  const { apiUrl, clock } = options;
  const request = createTransport(options);

  async function fetchPage<Item>(
    url: string,
    read: Reader<Item>,
    afterId: number,
  ): Promise<Page<Item>> {
    const reply = readCollection(await request('GET', url));
    const ids = reply.data.map(resource => resource.id);
    const lastId = ids.at(-1) ?? afterId;
    const nextUrl = reply.pages.next_url;
    // Pages climb by id, so one that does not is a loop.
    if ((nextUrl || ids.length) && lastId <= afterId) throw unreachable();
    return {
      ids,
      records: readEach(reply.data, read),
      total: reply.total_count,
      newestChange: reply.data_updated_at,
      next: nextUrl ? () => fetchPage(nextUrl, read, lastId) : null,
    };
  }

  return {
    learner: async () => readLearner(await request('GET', `${apiUrl}/user`)),

    page(collection, query) {
      const { path, read } = ENDPOINTS[collection];
      return fetchPage(`${apiUrl}/${path}${queryString(query)}`, read, query.afterId ?? -1);
    },

    // A browser may not be allowed to read the Date header, so bodies tell the time too.
    async dueReport() {
      const report = readDueReport(await request('GET', `${apiUrl}/summary`));
      clock.observe(report.hour, report.hour + HOUR + REPLY_AGE);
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
      const { createdAt, ...updated } = readReview(
        await request('POST', `${apiUrl}/reviews`, { review }),
      );
      if (doneAt === null) clock.observe(createdAt, createdAt + REPLY_AGE);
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

function* readEach<Item>(resources: { object: string }[], read: Reader<Item>): Iterable<Item> {
  for (const resource of resources) {
    const item = read(resource);
    if (item) yield item;
  }
}

function queryString({ changedAfter, afterId, subjectIds }: PageQuery): string {
  const pairs = Object.entries({
    updated_after: changedAfter,
    page_after_id: afterId,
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
