import { about, LOCKED, type Learner } from '../service/learner';
import { enterLevel } from '../service/levelling';
import { isLesson } from '../service/queues';
import { BURNING_STAGE, PASSING_STAGE } from '../service/srs';
import { newStatistic, withReview, type Mistakes } from '../service/statistics';
import { DAY, floorToHour, HOUR, timestamp } from '../service/time';

const OUT_OF_THE_WAY = 30 * DAY;

export interface Placement {
  subjectId: number;
  /** 0 is a waiting lesson and 9 is burned. The default is 1. */
  stage?: number | 'locked';
  /** In milliseconds. By default the item fell due in the previous hour. */
  availableAt?: number;
  /** By default, whether the stage is Guru or above. */
  passed?: boolean;
  /** Earlier reviews, oldest first, from which the item's statistics are made. */
  history?: Mistakes[];
}

export interface Arrangement {
  /** Subjects to make due now, at stage 1. */
  due?: number[];
  /** Subjects to make waiting lessons. */
  lessons?: number[];
  items?: Placement[];
  /** Locks every other waiting lesson, and puts every other review at least 30 days off. */
  clearOthers?: boolean;
}

export function place(learner: Learner, placement: Placement) {
  const { subjectId, stage = 1, history = [] } = placement;
  const subject = learner.catalogue.get(subjectId);
  const now = learner.now();
  const availableAt = placement.availableAt ?? floorToHour(now) - HOUR;
  const since = Math.min(now, availableAt) - DAY;
  const earlier = timestamp(since);
  const locked = { ...about(subject, since), ...LOCKED };
  if (stage === 'locked' || stage === 0) {
    learner.assignments.upsert({ ...locked, unlocked_at: stage === 0 ? earlier : null });
    return;
  }
  const isBurned = stage === BURNING_STAGE;
  learner.assignments.upsert({
    ...locked,
    srs_stage: stage,
    unlocked_at: earlier,
    started_at: earlier,
    passed_at: (placement.passed ?? stage >= PASSING_STAGE) ? earlier : null,
    burned_at: isBurned ? earlier : null,
    available_at: isBurned ? null : timestamp(availableAt),
  });
  learner.statistics.upsert(history.reduce(withReview, newStatistic(subject, since)));
}

function clearQueues({ assignments, now }: Learner) {
  const later = timestamp(floorToHour(now() + OUT_OF_THE_WAY));
  for (const row of assignments.all()) {
    const { available_at } = row.data;
    if (isLesson(row.data)) assignments.update(row, LOCKED);
    else if (available_at && available_at < later) assignments.update(row, { available_at: later });
  }
}

/** Sets the scene for a test. The learner's level rises to that of the highest subject named. */
export function arrange(learner: Learner, arrangement: Arrangement) {
  const { due = [], lessons = [], items = [], clearOthers = false } = arrangement;
  const placements: Placement[] = [
    ...due.map(subjectId => ({ subjectId })),
    ...lessons.map(subjectId => ({ subjectId, stage: 0 })),
    ...items,
  ];
  for (const { subjectId, stage } of placements) {
    const { level } = learner.catalogue.get(subjectId).data;
    while (stage !== 'locked' && learner.state.user.level < level) {
      enterLevel(learner, learner.state.user.level + 1);
    }
  }
  if (clearOthers) clearQueues(learner);
  for (const placement of placements) place(learner, placement);
}
