import { uploadCountsQuery } from '../../state/uploads';
import { useApp, useSyncStatus } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { describeUnsent, PROBLEMS } from '../../study/sync/wording';
import { Dialog } from '../../ui/Dialog';
import { useToast } from '../../ui/Toast';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { account, syncing } = useApp();
  const toast = useToast();
  const busy = useSyncStatus('activity') !== 'idle';
  const counts = useQuery(uploadCountsQuery);
  if (!counts) return null;
  const unsent = describeUnsent(counts);
  const signOut = {
    label: unsent ? 'Discard and sign out' : 'Sign out',
    variant: 'destructive',
    onPress: () => void account.signOut().catch(() => toast(PROBLEMS.storage.message)),
  } as const;
  const upload = { label: 'Upload first', busy, onPress: () => void syncing.sync() };
  return (
    <Dialog
      title="Sign out?"
      message={`This deletes the token, the course and your history from this device.${unsent && ` ${unsent} still waiting to upload would be lost.`}`}
      actions={unsent ? [upload, signOut] : [signOut]}
      onClose={onClose}
    />
  );
}
