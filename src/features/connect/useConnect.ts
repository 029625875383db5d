import { useRef, useState } from 'react';
import type { ConnectResult } from '../../state/account';
import { useApp } from '../../state/useApp';

export type Failure = 'empty' | Exclude<ConnectResult['outcome'], 'connected' | 'other-account'>;
export type Handover = Extract<ConnectResult, { outcome: 'other-account' }>;

/** The latest try, and the token that it was made with. */
type Attempt = { token: string } & ({ outcome: 'checking' } | { outcome: Failure } | Handover);

export function useConnect(onConnected?: () => void) {
  const { account, config } = useApp();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const checking = useRef(false);

  // By name too, since a real account may have been used at this address before.
  const isSampleRenewed = (token: string, { holder, newcomer, unsent }: Handover) =>
    token === config.sampleToken && holder === newcomer && unsent === 0;

  async function connect(token: string, discard = false) {
    if (checking.current) return;
    if (!token.trim()) return setAttempt({ token, outcome: 'empty' });
    checking.current = true;
    setAttempt({ token, outcome: 'checking' });
    let result = await account.connect(token, { discard });
    if (result.outcome === 'other-account' && isSampleRenewed(token, result))
      result = await account.connect(token, { discard: true });
    checking.current = false;
    if (result.outcome !== 'connected') return setAttempt({ ...result, token });
    setAttempt(null);
    onConnected?.();
  }

  return {
    attempt,
    connect: (token: string, discard?: boolean) => void connect(token, discard),
    dismiss() {
      if (!checking.current) setAttempt(null);
    },
  };
}
