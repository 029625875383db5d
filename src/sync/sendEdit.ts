import { MAX_SYNONYMS } from '../domain/answers/synonyms';
import type { MaterialWork, OutboxEntry } from '../domain/outbox/work';
import { changesOf, NO_JOTTINGS } from '../domain/studyMaterial';
import { SECOND } from '../domain/time';
import { saveRecords } from '../storage/cache';
import { attempt, conclude, excuse, fetchOne, lapsesAfter, type Delivery } from './attempt';
import type { SyncContext } from './context';
import { refreshLearner } from './refreshLearner';
import { mayHaveStray, outwaitStray } from './strays';

/** One refusal may only mean that another client made the subject's record first. */
const MAX_REFUSALS = 3;
/** A little over a request's time-out. A list any older may lack another client's synonyms. */
const LIST_HOLDS_FOR = 20 * SECOND;

/** Applies an edit to the service's latest record, since a write replaces its whole synonym list. */
export async function sendEdit(
  context: SyncContext,
  entry: OutboxEntry<MaterialWork>,
): Promise<Delivery> {
  const { api } = context;
  const hasLapsed = lapsesAfter(context, LIST_HOLDS_FOR);
  const strayMayLand = mayHaveStray(context, entry);
  const latest = await fetchOne(context, 'materials', entry.subjectId);
  const cached = saveRecords('materials', latest ? [latest] : []);
  const changes = changesOf(entry.work.edit, latest ?? NO_JOTTINGS);
  if (!changes) {
    const cause = entry.attempts > 0 ? 'earlier-upload' : 'unchanged';
    return conclude(context, entry, { status: 'recorded', cause, stage: null }, cached);
  }
  if (entry.work.edit.change === 'add-synonym' && (changes.synonyms?.length ?? 0) > MAX_SYNONYMS) {
    return conclude(context, entry, { status: 'refused', cause: 'synonyms-full' }, cached);
  }

  const permission = latest ? 'study_materials:update' : 'study_materials:create';
  const sent = await attempt(context, entry, permission, hasLapsed, async () => {
    const material = await (latest
      ? api.updateMaterial(latest.id, changes)
      : api.createMaterial(entry.subjectId, changes));
    return conclude(
      context,
      entry,
      { status: 'accepted', stage: null },
      saveRecords('materials', [material]),
    );
  });
  if (sent.end === 'lapsed') return sendEdit(context, entry);
  if (sent.end !== 'refused') return sent;

  const learner = await refreshLearner(context);
  if (learner.vacationStartedAt !== null) return excuse(context, entry, 'vacation');
  const refusals = entry.refusals + 1;
  if (refusals < MAX_REFUSALS) return sendEdit(context, { ...entry, refusals });
  if (strayMayLand) return outwaitStray(context, entry);
  return conclude(
    context,
    entry,
    { status: 'refused', cause: 'unexplained', serviceMessage: sent.message },
    cached,
  );
}
