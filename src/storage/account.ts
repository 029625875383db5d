import type { Learner } from '../domain/learner';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { CACHE_TABLES } from './cache';
import { upsert } from './sql';
import type { Storage, Write } from './storage';

export function readLearner(storage: Storage): Promise<Learner | null> {
  return storage.read(`SELECT json_object('id', id, 'username', username, 'level', level,
    'maxLevelGranted', max_level_granted, 'vacationStartedAt', vacation_started_at) FROM learner`);
}

export function saveLearner({
  id,
  username,
  level,
  maxLevelGranted,
  vacationStartedAt,
}: Learner): Write[] {
  return upsert('learner', [[id, username, level, maxLevelGranted, vacationStartedAt]], 'learner');
}

// `answers` comes before `study_slots`, which its trigger writes to.
const OWN_TABLES = [
  'learner',
  'sync_state',
  'outbox',
  'receipts',
  'session_plans',
  'session_progress',
  'open_misses',
  'answers',
  'study_slots',
];

/** Deletes all that belongs to the account. Settings belong to the device, and stay. */
export function forgetAccount(): Write[] {
  return [...OWN_TABLES, ...CACHE_TABLES].map(name => ({
    sql: `DELETE FROM ${name}`,
    topics: [
      'learner',
      'subjects',
      'progress',
      'materials',
      'outbox',
      'history',
      'session',
      'synced',
    ],
  }));
}

export async function readSettings(storage: Storage): Promise<Settings> {
  const sql = `SELECT json_group_object(name, json(value)) FROM settings`;
  return { ...DEFAULT_SETTINGS, ...(await storage.read<Partial<Settings>>(sql)) };
}

export function saveSettings(changes: Partial<Settings>): Write[] {
  return upsert(
    'settings',
    Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]),
  );
}
