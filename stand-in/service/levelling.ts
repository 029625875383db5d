import type { SubjectResource } from '../course/subjectResource';
import { componentIds } from './catalogue';
import { about, LOCKED, type Learner } from './learner';
import type { LevelProgression } from './records';
import { timestamp } from './time';

const PERCENT_TO_LEVEL_UP = 90;

const hasPassed = (learner: Learner, subjectId: number) =>
  Boolean(learner.assignments.of(subjectId)?.data.passed_at);

/** A component that is hidden or not served could never pass, so it holds nothing up. */
export const requiredComponentIds = ({ catalogue }: Learner, subject: SubjectResource) =>
  componentIds(subject).filter(id => catalogue.find(id)?.data.hidden_at === null);

export function unlockWhatIsReady(learner: Learner, subjects: readonly SubjectResource[]) {
  const now = learner.now();
  for (const subject of subjects) {
    const isReady =
      subject.data.level <= learner.state.user.level &&
      !learner.assignments.of(subject.id)?.data.unlocked_at &&
      requiredComponentIds(learner, subject).every(id => hasPassed(learner, id));
    if (isReady) {
      learner.assignments.upsert({
        ...about(subject, now),
        ...LOCKED,
        unlocked_at: timestamp(now),
      });
    }
  }
}

export const newProgression = (level: number, at: number): LevelProgression => ({
  created_at: timestamp(at),
  level,
  unlocked_at: timestamp(at),
  started_at: null,
  passed_at: null,
  completed_at: null,
  abandoned_at: null,
});

/** Dates a milestone of the level's standing attempt, the first time that it is reached. */
export function markLevel(
  { progressions }: Learner,
  level: number,
  milestone: 'started_at' | 'passed_at' | 'completed_at',
  at: number,
) {
  const attempt = progressions
    .all()
    .findLast(({ data }) => data.level === level && !data.abandoned_at);
  if (attempt && !attempt.data[milestone]) {
    progressions.update(attempt, { [milestone]: timestamp(at) });
  }
}

export function enterLevel(learner: Learner, level: number) {
  learner.updateUser({ level });
  learner.progressions.insert(newProgression(level, learner.now()));
  unlockWhatIsReady(learner, learner.catalogue.atLevel(level));
}

export function levelUpIfEarned(learner: Learner) {
  const { level, subscription } = learner.state.user;
  const kanji = learner.catalogue.atLevel(level).filter(({ object }) => object === 'kanji');
  const passed = kanji.filter(({ id }) => hasPassed(learner, id));
  if (kanji.length === 0 || passed.length * 100 < kanji.length * PERCENT_TO_LEVEL_UP) return;
  markLevel(learner, level, 'passed_at', learner.now());
  if (level < Math.min(subscription.max_level_granted, learner.catalogue.lastLevel())) {
    enterLevel(learner, level + 1);
  }
}
