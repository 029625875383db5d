import type { Learner } from '../service/learner';

export const snapshotOf = (learner: Learner, token: string) => ({
  token,
  state: { ...learner.state },
  assignments: learner.assignments.all(),
  statistics: learner.statistics.all(),
  materials: learner.materials.all(),
  progressions: learner.progressions.all(),
  resets: learner.resets.all(),
});

export type Snapshot = ReturnType<typeof snapshotOf>;

export function loadSnapshot(learner: Learner, snapshot: Snapshot) {
  Object.assign(learner.state, snapshot.state);
  for (const row of snapshot.assignments) learner.assignments.put(row);
  for (const row of snapshot.statistics) learner.statistics.put(row);
  for (const row of snapshot.materials) learner.materials.put(row);
  for (const row of snapshot.progressions) learner.progressions.put(row);
  for (const row of snapshot.resets) learner.resets.put(row);
}
