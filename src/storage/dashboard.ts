import type { StudySlot } from '../domain/history';
import type { SubjectType } from '../domain/subject';
import { DAY, floorToHour, HOUR } from '../domain/time';
import { LEVEL, SLOT_TOTAL, SYNCED_LEARNER, type StoredLevel } from './forecast';
import { ASSIGNED, dueBy, LESSON, SCHEDULED } from './sql';
import type { Storage } from './storage';

interface Figures {
  lastSyncAt: number;
  due: Partial<Record<SubjectType, number>>;
  lessons: number;
  /** By the hour at whose start they will have arrived: 1 is the next, and 24 the last. */
  arriving: Record<number, number>;
  nextAt: number | null;
  /** All the study since `studySince`, as one slot. */
  recentStudy: StudySlot | null;
  level: StoredLevel;
}

/** One statement, so that the figures agree with each other. Null until the first sync is complete. */
export function readFigures(
  storage: Storage,
  now: number,
  studySince: number,
): Promise<Figures | null> {
  const scheduled = `FROM ${ASSIGNED} WHERE ${SCHEDULED}`;
  return storage.read(
    `SELECT json_object('lastSyncAt', json(synced.value),
       'due', json((SELECT json_group_object(type, count) FROM (
         SELECT s.type, count(*) AS count FROM ${ASSIGNED} WHERE ${dueBy('?1')} GROUP BY 1))),
       'lessons', (SELECT count(*) FROM ${ASSIGNED} WHERE ${LESSON}),
       'arriving', json((SELECT json_group_object(CAST(hour AS TEXT), count) FROM (
         SELECT CAST((a.available_at - ?2 - 1) / ${HOUR} AS INTEGER) + 1 AS hour, count(*) AS count
         ${scheduled} AND a.available_at > ?1 AND a.available_at <= ?2 + ${DAY} GROUP BY 1))),
       'nextAt', (SELECT a.available_at ${scheduled} AND a.available_at > ?1 ORDER BY 1 LIMIT 1),
       'recentStudy', json((SELECT ${SLOT_TOTAL} FROM study_slots WHERE at >= ?3 HAVING count(*) > 0)),
       'level', ${LEVEL})
     FROM ${SYNCED_LEARNER}`,
    now,
    floorToHour(now),
    studySince,
  );
}
