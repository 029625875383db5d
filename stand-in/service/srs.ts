import type { SubjectResource } from '../course/subjectResource';
import { floorToHour, HOUR, timestamp } from './time';

export const PASSING_STAGE = 5;
export const BURNING_STAGE = 9;

const DEFAULT_HOURS = [4, 8, 23, 47, 167, 335, 719, 2879];
const ACCELERATED_HOURS = [2, 4, 8, 23, 167, 335, 719, 2879];

const hoursAt = (systemId: number, stage: number) =>
  (systemId === 2 ? ACCELERATED_HOURS : DEFAULT_HOURS)[stage - 1];

/** The wait after entering a stage, in milliseconds; 0 for lessons and burned items. */
export const interval = (subject: SubjectResource, stage: number) =>
  (hoursAt(subject.data.spaced_repetition_system_id, stage) ?? 0) * HOUR;

export const nextAvailableAt = (subject: SubjectResource, stage: number, at: number) =>
  stage === BURNING_STAGE ? null : timestamp(floorToHour(at + interval(subject, stage)));

export function stageAfter(stage: number, wrong: number) {
  if (wrong === 0) return stage + 1;
  return Math.max(1, stage - Math.ceil(wrong / 2) * (stage >= PASSING_STAGE ? 2 : 1));
}

const PUBLISHED_AT = '2020-06-09T03:36:51.134752Z';

export const spacedRepetitionSystems = (apiUrl: string) =>
  [
    { id: 1, name: 'Default', description: 'The intervals from level 3 on' },
    { id: 2, name: 'Accelerated', description: 'The shorter intervals of levels 1 and 2' },
  ].map(({ id, ...words }) => ({
    id,
    object: 'spaced_repetition_system',
    url: `${apiUrl}/spaced_repetition_systems/${id}`,
    data_updated_at: PUBLISHED_AT,
    data: {
      created_at: PUBLISHED_AT,
      ...words,
      unlocking_stage_position: 0,
      starting_stage_position: 1,
      passing_stage_position: PASSING_STAGE,
      burning_stage_position: BURNING_STAGE,
      stages: Array.from({ length: BURNING_STAGE + 1 }, (_, position) => {
        const hours = hoursAt(id, position);
        return hours === undefined
          ? { position, interval: null, interval_unit: null }
          : { position, interval: hours * 3600, interval_unit: 'seconds' };
      }),
    },
  }));
