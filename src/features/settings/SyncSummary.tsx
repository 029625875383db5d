import { useState } from 'react';
import { useStore } from 'zustand';
import { lastSyncQuery, type UploadCounts } from '../../state/uploads';
import { useApp, useLearner, useNow, useSyncStatus } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { PermissionBanner } from '../../study/sync/PermissionBanner';
import { describeUnsent, PROBLEMS, VACATION } from '../../study/sync/wording';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/Bars';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatAgo } from '../../ui/format';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { UploadProgress } from './UploadProgress';
import { useHoldUp } from './useHoldUp';
import { describeFetch } from './wording';

/** How syncing stands now, and what the learner can do about it. */
export function SyncSummary({ counts }: { counts: UploadCounts }) {
  const { syncing } = useApp();
  const now = useNow();
  const lastSyncAt = useQuery(lastSyncQuery);
  const problem = useSyncStatus('problem');
  const busy = useSyncStatus('activity') !== 'idle';
  const onVacation = !!useLearner()?.vacationStartedAt;
  const holdUp = useHoldUp();
  const unsent = describeUnsent(counts);
  return (
    <Stack>
      {problem && <Banner variant="warning" {...PROBLEMS[problem]} />}
      {onVacation && <Banner icon="vacation" {...VACATION} />}
      <PermissionBanner />
      <Card
        title={`${unsent || 'Nothing'} waiting to upload`}
        subtitle={lastSyncAt ? `Last synced ${formatAgo(lastSyncAt, now)}` : 'Not synced yet'}
      >
        {!!unsent && !holdUp && <UploadProgress counts={counts} />}
        <Button label="Sync now" busy={busy} onPress={() => void syncing.sync()} />
        <DownloadAgain />
      </Card>
    </Stack>
  );
}

function DownloadAgain() {
  const { account, syncing } = useApp();
  const toast = useToast();
  const [running, setRunning] = useState(false);
  const { share, words } = describeFetch(useStore(syncing.store));

  function start() {
    setRunning(true);
    void syncing
      .downloadAgain()
      .then(() => {
        if (!account.store.getState().connected) return;
        const { problem } = syncing.store.getState();
        toast(problem ? 'The download goes on at the next sync' : 'Downloaded again');
      })
      .catch(() => toast(PROBLEMS.storage.message))
      .finally(() => setRunning(false));
  }

  return (
    <Stack gap="sm">
      <Button
        label="Download everything again"
        variant="secondary"
        busy={running}
        onPress={start}
      />
      {running && <ProgressBar label="Download" value={share} />}
      {running && (
        <Text variant="caption" tone="muted">
          {words}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        For when something looks wrong. It keeps your unsent work and history.
      </Text>
    </Stack>
  );
}
