import { createStore } from 'zustand/vanilla';
import { failureOf } from '../course/courseError';
import { readToken } from '../course/token';
import { createWaniKaniClient } from '../course/waniKaniClient';
import type { Learner } from '../domain/learner';
import { forgetAccount, readLearner, saveLearner } from '../storage/account';
import { countUnsent } from '../storage/outbox';
import type { Ground } from './ground';
import type { Quiz } from './quiz/quiz';
import type { Syncing } from './syncing';

export interface AccountState {
  /** Whose data is on the device. It stays when their token is revoked. */
  learner: Learner | null;
  connected: boolean;
}

export type ConnectResult =
  | { outcome: 'connected' }
  | { outcome: 'malformed' | 'rejected' | 'unreachable' | 'busy' | 'hibernating' | 'not-saved' }
  /** Nothing has changed yet: connect again with `discard` once the learner agrees. */
  | { outcome: 'other-account'; holder: string; newcomer: string; unsent: number };

export function createAccount(
  ground: Ground,
  syncing: Syncing,
  quiz: Quiz,
  learner: Learner | null,
) {
  const { config, device, storage, clock } = ground;
  const store = createStore<AccountState>(() => ({ learner, connected: learner !== null }));

  storage.watch(['learner'], () => {
    // A read that fails leaves the learner as last seen.
    readLearner(storage).then(
      latest => store.setState({ learner: latest }),
      () => {},
    );
  });
  syncing.store.subscribe(({ problem }) => {
    if (problem !== 'revoked') return;
    store.setState({ connected: false });
    void quiz.leave();
    void syncing.stop();
  });

  /** Changes the account with no sync running, and then syncs if someone is signed in. */
  async function betweenSyncs(change: () => Promise<void>) {
    await syncing.stop();
    try {
      await change();
    } finally {
      if (store.getState().connected) {
        syncing.start();
        void syncing.sync();
      }
    }
  }

  async function adopt(token: string, newcomer: Learner) {
    if (store.getState().learner?.id === newcomer.id) {
      await device.secrets.writeToken(token);
      return store.setState({ connected: true });
    }
    // The old account's work goes before the new token is stored, so the two never meet.
    await forget();
    await device.secrets.writeToken(token);
    try {
      await storage.write(saveLearner(newcomer));
    } catch (error) {
      await device.secrets.deleteToken();
      throw error;
    }
    store.setState({ learner: newcomer, connected: true });
  }

  async function forget() {
    await quiz.discard();
    await storage.write(forgetAccount());
    store.setState({ learner: null, connected: false });
    // The account is gone whether or not its leavings can be cleared.
    await Promise.allSettled([
      device.secrets.deleteToken(),
      device.reminders.clear(),
      device.files.clear(),
    ]);
  }

  return {
    store,

    /** Checks a token with the service, and stores nothing unless it is good. Also replaces one. */
    async connect(pasted: string, { discard = false } = {}): Promise<ConnectResult> {
      const token = readToken(pasted);
      if (!token) return { outcome: 'malformed' };
      try {
        const newcomer = await createWaniKaniClient({
          apiUrl: config.apiUrl,
          token,
          http: device.http,
          clock,
        }).learner();
        const holder = store.getState().learner;
        if (holder && holder.id !== newcomer.id && !discard) {
          const unsent = await countUnsent(storage);
          return {
            outcome: 'other-account',
            holder: holder.username,
            newcomer: newcomer.username,
            unsent,
          };
        }
        await betweenSyncs(() => adopt(token, newcomer));
        return { outcome: 'connected' };
      } catch (error) {
        return { outcome: CONNECT_FAILURES[failureOf(error)?.kind ?? 'device'] };
      }
    },

    /** Deletes the token, the cache, the history and any unsent work. Rejects if it cannot. */
    signOut: () => betweenSyncs(forget),
  };
}

const CONNECT_FAILURES = {
  unauthorised: 'rejected',
  forbidden: 'rejected',
  hibernating: 'hibernating',
  'rate-limited': 'busy',
  unreachable: 'unreachable',
  refused: 'unreachable',
  device: 'not-saved',
} as const;

export type Account = ReturnType<typeof createAccount>;
