import { useState } from 'react';
import { PERMISSIONS } from '../../domain/outbox/work';
import type { ConnectResult } from '../../state/account';
import { useApp } from '../../state/useApp';
import { PROBLEMS } from '../../study/sync/wording';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { formatCount } from '../../ui/format';
import { Link } from '../../ui/Link';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const TOKEN_PAGE = 'https://www.wanikani.com/settings/personal_access_tokens';

const ERRORS = {
  empty: 'Paste your token first.',
  malformed: 'Token not accepted: it holds characters that no token has.',
  rejected: 'Token not accepted',
  unreachable: PROBLEMS.unreachable.message,
  busy: 'The course service is busy. Try again in a minute.',
  hibernating: 'Your account is hibernating. Sign in on the WaniKani website to wake it.',
  'not-saved': 'The token couldn’t be saved on this device. Free some space and try again.',
};

type Handover = Extract<ConnectResult, { outcome: 'other-account' }> & { token: string };

export function TokenForm({ onConnected }: { onConnected?: () => void }) {
  const {
    account,
    config: { sampleToken },
  } = useApp();
  const [text, setText] = useState('');
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const [handover, setHandover] = useState<Handover | null>(null);

  async function connect(token: string, discard = false) {
    if (busy) return;
    if (!token.trim()) return setError(ERRORS.empty);
    setBusy(true);
    setError(null);
    setHandover(null);
    const result = await account.connect(token, { discard });
    setBusy(false);
    if (result.outcome === 'connected') onConnected?.();
    else if (result.outcome === 'other-account') setHandover({ ...result, token });
    else setError(ERRORS[result.outcome]);
  }

  return (
    <>
      {sampleToken && (
        <Card title="This is the sample service">
          <Text tone="muted">
            It runs on this computer, with a made-up learner. For a real account, start the app with
            “npm run web”, or without “--sample”.
          </Text>
          <Button
            label="Try the sample course"
            busy={busy}
            onPress={() => void connect(sampleToken)}
          />
        </Card>
      )}
      <Card>
        <TextField
          label="API token"
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={() => void connect(text)}
          returnKeyType="go"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <Button
          label="Connect"
          variant={sampleToken ? 'secondary' : 'primary'}
          busy={busy}
          onPress={() => void connect(text)}
        />
      </Card>
      <Card title="Where to find your token" gap="sm">
        <Text tone="muted">
          In WaniKani’s settings, generate a token with these four permissions ticked:
        </Text>
        <Text>{PERMISSIONS.join('\n')}</Text>
        <Link label="Open the token page" url={TOKEN_PAGE} />
      </Card>
      {handover && (
        <Dialog
          title="This token is for another account"
          message={`Switching to ${handover.newcomer} deletes ${handover.holder}’s data and history from this device, with ${formatCount(handover.unsent, 'change')} not yet uploaded.`}
          actions={[
            {
              label: 'Delete and switch',
              variant: 'destructive',
              onPress: () => void connect(handover.token, true),
            },
          ]}
          onClose={() => setHandover(null)}
        />
      )}
    </>
  );
}
