import { useLearner, useSyncStatus } from '../../state/useApp';
import { describeMissing, PROBLEMS, VACATION } from '../../study/sync/wording';

/** What keeps unsent work from going, if anything does. */
export function useHoldUp() {
  const problem = useSyncStatus('problem');
  const missing = useSyncStatus('missingPermissions');
  const onVacation = !!useLearner()?.vacationStartedAt;
  if (problem) return { cause: 'problem', message: PROBLEMS[problem].message } as const;
  if (onVacation) return { cause: 'vacation', message: VACATION.message } as const;
  if (missing.length === 0) return null;
  return { cause: 'permission', message: describeMissing(missing) } as const;
}
