import { useState } from 'react';
import { useApp, useSyncStatus } from '../../state/useApp';
import { PROBLEMS } from '../../study/sync/wording';
import { ProgressBar } from '../../ui/Bars';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { describeDownload } from './wording';

const CHECK_CONNECTION = 'Check your connection. The download goes on from where it stopped.';

/** Stands in for the figures until there is a whole course to count. */
export function FirstSync() {
  const { syncing } = useApp();
  const problem = useSyncStatus('problem');
  const idle = useSyncStatus('activity') === 'idle';
  if (!problem || !idle) return <Downloading />;
  return (
    <ErrorState
      icon={problem === 'unreachable' ? 'offline' : 'alert'}
      title={PROBLEMS[problem].message}
      message={problem === 'unreachable' ? CHECK_CONNECTION : PROBLEMS[problem].detail}
      action={{ label: 'Try again', onPress: () => void syncing.sync() }}
    />
  );
}

function Downloading() {
  const download = useSyncStatus('download');
  const paused = useSyncStatus('pausedUntil') !== null;
  // Between collections there is no download, and the bar must not fall back to the start.
  const [latest, setLatest] = useState(download);
  if (download && download !== latest) setLatest(download);
  const { share, step } = describeDownload(latest);
  return (
    <Card
      title="Downloading your course"
      subtitle="This happens once. Afterwards you can study offline."
    >
      <ProgressBar label="Download" value={share} />
      <Text variant="caption" tone="muted">
        {paused ? 'The service asked for a pause. The download goes on within a minute.' : step}
      </Text>
    </Card>
  );
}
