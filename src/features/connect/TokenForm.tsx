import { useState } from 'react';
import { useApp } from '../../state/useApp';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { TokenHelp } from './TokenHelp';
import { useConnect } from './useConnect';
import { describeHandover, FAILURES } from './wording';

interface Props {
  onConnected?: () => void;
  onType?: (text: string) => void;
}

export function TokenForm({ onConnected, onType }: Props) {
  const { sampleToken } = useApp().config;
  const [text, setText] = useState('');
  const { attempt, connect, dismiss } = useConnect(onConnected);
  const checking = attempt?.outcome === 'checking';
  const forSample = !!attempt && attempt.token === sampleToken;
  const failure =
    attempt && !checking && attempt.outcome !== 'other-account' ? FAILURES[attempt.outcome] : null;
  const typedFailure = forSample ? null : failure;

  return (
    <>
      {sampleToken && (
        <Card title="This is the sample service">
          <Text tone="muted">
            It runs on this computer, with a made-up learner a few levels in.
          </Text>
          <Button
            label="Try the sample course"
            busy={checking && forSample}
            onPress={() => connect(sampleToken)}
          />
          {failure && forSample && (
            <Banner
              variant="error"
              message={failure.message}
              detail="Start the sample service again, then reload this page."
            />
          )}
          <Text variant="caption" tone="muted">
            For your real account, run “npm run web”, or “kanji-vocabulary-study” without
            “--sample”.
          </Text>
        </Card>
      )}
      <Card>
        <Stack gap="none">
          <TextField
            label="API token"
            icon="key"
            value={text}
            error={typedFailure?.message}
            onChangeText={typed => {
              setText(typed);
              onType?.(typed);
              dismiss();
            }}
            onSubmitEditing={() => connect(text)}
            returnKeyType="go"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
          />
          {typedFailure && (
            <Text variant="caption" tone="muted">
              {typedFailure.detail}
            </Text>
          )}
        </Stack>
        <Button
          label="Connect"
          variant={sampleToken ? 'secondary' : 'primary'}
          busy={checking && !forSample}
          onPress={() => connect(text)}
        />
      </Card>
      <TokenHelp />
      {attempt?.outcome === 'other-account' && (
        <Dialog
          title="This token is for another account"
          message={describeHandover(attempt)}
          actions={[
            {
              label: 'Delete and switch',
              variant: 'destructive',
              onPress: () => connect(attempt.token, true),
            },
          ]}
          onClose={dismiss}
        />
      )}
    </>
  );
}
