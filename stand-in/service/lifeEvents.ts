import type { SubjectResource } from '../course/subjectResource';
import { LOCKED, type Learner } from './learner';
import { enterLevel, levelUpIfEarned, unlockWhatIsReady } from './levelling';
import type { AboutSubject, Subscription } from './records';
import { invalid } from './refusal';
import { NO_ANSWERS } from './statistics';
import type { SubjectTable } from './table';
import { timestamp } from './time';

const FREE_LEVELS = 3;

export function startVacation(learner: Learner) {
  if (learner.state.user.current_vacation_started_at) return;
  learner.updateUser({ current_vacation_started_at: timestamp(learner.now()) });
}

export function endVacation(learner: Learner) {
  const startedAt = learner.state.user.current_vacation_started_at;
  if (!startedAt) return;
  const length = learner.now() - Date.parse(startedAt);
  for (const row of learner.assignments.all()) {
    if (!row.data.available_at) continue;
    const available_at = timestamp(Date.parse(row.data.available_at) + length);
    learner.assignments.update(row, { available_at });
  }
  learner.updateUser({ current_vacation_started_at: null });
}

export function subscriptionGranting(maxLevel: number): Subscription {
  const active = maxLevel > FREE_LEVELS;
  const type = active ? 'lifetime' : 'free';
  return { active, type, max_level_granted: maxLevel, period_ends_at: null };
}

export function setSubscription(learner: Learner, subscription: Subscription) {
  learner.updateUser({ subscription });
  levelUpIfEarned(learner);
}

export function requestReset(learner: Learner, targetLevel: number) {
  const { level } = learner.state.user;
  if (targetLevel < 1 || targetLevel > level) throw invalid(`A reset goes to levels 1 to ${level}`);
  return learner.resets.insert({
    created_at: timestamp(learner.now()),
    original_level: level,
    target_level: targetLevel,
    confirmed_at: null,
  });
}

/** With `reported` false the wiped records vanish, and `updated_after` never mentions them. */
export function confirmReset(learner: Learner, reported: boolean) {
  const reset = learner.resets.all().findLast(({ data }) => !data.confirmed_at);
  if (!reset) throw invalid('No reset is waiting to be confirmed');
  const { target_level } = reset.data;
  const now = timestamp(learner.now());

  function wipe<Data extends AboutSubject>(table: SubjectTable<Data>, initial: Partial<Data>) {
    for (const row of table.all()) {
      if (learner.catalogue.get(row.data.subject_id).data.level < target_level) continue;
      if (reported) table.update(row, initial);
      else table.remove(row);
    }
  }
  wipe(learner.assignments, LOCKED);
  wipe(learner.statistics, NO_ANSWERS);
  for (const row of learner.progressions.all()) {
    if (row.data.level >= target_level && !row.data.abandoned_at) {
      learner.progressions.update(row, { abandoned_at: now });
    }
  }
  learner.resets.update(reset, { confirmed_at: now });
  enterLevel(learner, target_level);
}

/** Carries an editor's change to a subject through to one learner's records. */
export function followEdit(learner: Learner, subject: SubjectResource) {
  const hidden = subject.data.hidden_at !== null;
  const tables: SubjectTable<AboutSubject>[] = [
    learner.assignments,
    learner.statistics,
    learner.materials,
  ];
  for (const table of tables) {
    const row = table.of(subject.id);
    if (row && row.data.hidden !== hidden) table.update(row, { hidden });
  }
  unlockWhatIsReady(learner, hidden ? learner.catalogue.builtFrom(subject.id) : [subject]);
  levelUpIfEarned(learner);
}
