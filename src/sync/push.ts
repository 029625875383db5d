import type { Permission, Work } from '../domain/outbox/work';
import { readLearner } from '../storage/account';
import { readNextEntry, type NextEntry } from '../storage/outbox';
import type { Delivery } from './attempt';
import { patiently, type SyncContext } from './context';
import { sendEdit } from './sendEdit';
import { sendResult } from './sendResult';

/** Work that could not go when last tried. It waits for the next full sync, and the rest goes on. */
export interface SetAside {
  kinds: Map<Work['kind'], Permission>;
  /** By `lineOf`, so that a subject's later edits never overtake an earlier one. */
  lines: Set<string>;
}

export const nothingSetAside = (): SetAside => ({ kinds: new Map(), lines: new Set() });

const lineOf = ({ work, subjectId }: NextEntry) => `${work.kind} ${subjectId}`;

/** Sends unsent work in order, until there is none to send or `shouldPause` says so. */
export async function push(
  context: SyncContext,
  setAside: SetAside,
  shouldPause: (sent: number) => boolean,
): Promise<'done' | 'paused' | 'vacation'> {
  const { storage, report } = context;
  if ((await readLearner(storage))?.vacationStartedAt !== null) return 'vacation';

  for (let afterId = 0, sent = 0; ;) {
    if (shouldPause(sent)) return 'paused';
    // Read inside the retry: waiting out the rate limit may come after tries were recorded.
    const next = await patiently(context, async () => {
      const entry = await readNextEntry(storage, afterId, [...setAside.kinds.keys()]);
      if (!entry || setAside.lines.has(lineOf(entry))) return entry && { entry, delivery: null };
      report({ activity: 'uploading' });
      return { entry, delivery: await send(context, entry) };
    });
    if (!next) return 'done';

    const { entry, delivery } = next;
    afterId = entry.id;
    if (delivery) sent++;
    if (delivery?.end === 'settled') report({ problem: null });
    if (delivery?.end === 'vacation') return 'vacation';
    if (delivery?.end === 'postponed') setAside.lines.add(lineOf(entry));
    if (delivery?.end === 'no-permission') {
      setAside.kinds.set(entry.work.kind, delivery.permission);
      report({ missingPermissions: [...setAside.kinds.values()] });
    }
  }
}

function send(context: SyncContext, entry: NextEntry): Promise<Delivery> {
  const { work } = entry;
  return work.kind === 'material'
    ? sendEdit(context, { ...entry, work })
    : sendResult(context, { ...entry, work }, entry.overtaken);
}
