import type { UploadCounts } from '../../state/uploads';
import { useNow, useSyncStatus } from '../../state/useApp';
import { ProgressBar } from '../../ui/Bars';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeBacklog } from './wording';

export function UploadProgress({ counts }: { counts: UploadCounts }) {
  const pausedUntil = useSyncStatus('pausedUntil');
  const now = useNow();
  const { share, words } = describeBacklog(counts, Math.max(0, (pausedUntil ?? now) - now));
  return (
    <Stack gap="sm">
      <ProgressBar label="Upload" value={share} />
      <Text variant="caption" tone="muted">
        {words}
      </Text>
    </Stack>
  );
}
