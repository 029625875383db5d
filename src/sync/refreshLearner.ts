import { shallow } from 'zustand/vanilla/shallow';
import { CourseError } from '../course/courseError';
import type { Learner } from '../domain/learner';
import { readLearner, saveLearner } from '../storage/account';
import { forgetCursors } from '../storage/syncState';
import type { SyncContext } from './context';

export async function refreshLearner({ api, storage }: SyncContext): Promise<Learner> {
  const learner = await api.learner();
  const known = await readLearner(storage);
  // The cache belongs to one account. Connect asks before it changes hands.
  if (known?.id !== learner.id) throw new CourseError({ kind: 'unauthorised' });
  if (shallow(known, learner)) return learner;
  // The service may have withheld what lay beyond the old subscription.
  const widened = learner.maxLevelGranted > known.maxLevelGranted;
  await storage.write(
    saveLearner(learner),
    widened ? forgetCursors(['subjects', 'assignments', 'statistics', 'materials']) : [],
  );
  return learner;
}
