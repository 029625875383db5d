import { SECOND } from '../domain/time';
import { readLastHeldId, releaseHeld } from '../storage/outbox';
import type { App } from './app';

const RETRY = 30 * SECOND;

/**
 * Sends the results that were still held when the app last closed, trying until that can be saved.
 * Any that a session holds in the meantime stay held. Returns how to stop.
 */
export function releaseLeftovers({ storage, clock, syncing }: App): () => void {
  const lastHeldId = readLastHeldId(storage);
  let cancel = () => {};

  async function release() {
    const throughId = await lastHeldId.catch(() => null);
    if (throughId === null) return;
    try {
      await storage.write(releaseHeld(throughId));
      void syncing.upload();
    } catch {
      cancel = clock.after(RETRY, () => void release());
    }
  }

  void release();
  return () => cancel();
}
