import { useEffect, useRef, useState } from 'react';
import { uploadCountsQuery, uploadThenSignOut } from '../../state/uploads';
import { useApp } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator } from '../../study/routes';
import { describeUnsent } from '../../study/sync/wording';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { UploadProgress } from './UploadProgress';
import { useHoldUp } from './useHoldUp';

type Step = 'asking' | 'uploading' | 'failed' | Awaited<ReturnType<typeof uploadThenSignOut>>;

const DELETES = 'This deletes your token, the course and your answer history from this device.';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const app = useApp();
  const { navigate } = useNavigator();
  const counts = useQuery(uploadCountsQuery);
  const holdUp = useHoldUp();
  const [step, setStep] = useState<Step>('asking');
  const upload = useRef<AbortController | null>(null);
  // Closing the dialog calls off the sign-out. The upload goes on.
  useEffect(() => () => upload.current?.abort(), []);
  if (!counts) return null;

  function uploadFirst() {
    upload.current?.abort();
    upload.current = new AbortController();
    setStep('uploading');
    uploadThenSignOut(app, upload.current.signal).then(setStep, () => setStep('failed'));
  }
  const leaveFor = (label: string, screen: 'SyncStatus' | 'ReplaceToken') => ({
    label,
    onPress() {
      onClose();
      navigate(screen);
    },
  });

  if (step === 'uploading') {
    return (
      <Dialog
        title="Uploading your work"
        message="You will be signed out once all of it has reached the service."
        closeLabel="Stay signed in"
        onClose={onClose}
      >
        <UploadProgress counts={counts} />
      </Dialog>
    );
  }

  const unsent = describeUnsent(counts);
  const signOut = {
    label: unsent ? 'Discard and sign out' : 'Sign out',
    variant: 'destructive',
    onPress: () => void app.account.signOut().catch(() => setStep('failed')),
  } as const;
  const rescue =
    holdUp?.cause === 'permission'
      ? leaveFor('Replace token', 'ReplaceToken')
      : { label: 'Upload first', onPress: uploadFirst };

  return (
    <Dialog
      title="Sign out?"
      message={unsent ? `${DELETES} ${unsent} waiting to upload would be lost.` : DELETES}
      actions={unsent ? [rescue, signOut] : [signOut]}
      onClose={onClose}
    >
      {!!unsent && (step === 'unsent' || holdUp?.cause === 'permission') && (
        <Banner
          variant="error"
          message={holdUp?.message ?? 'The service can’t take everything yet'}
          detail="You are still signed in, and nothing was discarded."
        />
      )}
      {step === 'refused' && (
        <Banner
          variant="error"
          message="The service refused some of your work"
          detail="You are still signed in."
          action={leaveFor('See why', 'SyncStatus')}
        />
      )}
      {step === 'failed' && (
        <Banner
          variant="error"
          message="Couldn’t sign out"
          detail="This device’s storage may be full. Free some space, then try again."
        />
      )}
    </Dialog>
  );
}
