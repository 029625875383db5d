import { useState } from 'react';
import type { Session } from '../../domain/session/session';
import { useBackButton } from '../../study/useBackButton';
import { Dialog } from '../../ui/Dialog';

/** Practice cannot be resumed, and a stroke near the edge can be taken for Android's back gesture. */
export function PracticeGuard({ session, onLeave }: { session: Session; onLeave: () => void }) {
  const [asking, setAsking] = useState(false);
  useBackButton(session.plan.policy.purpose === 'practice' ? () => setAsking(true) : undefined);
  if (!asking) return null;
  return (
    <Dialog
      title="Leave practice?"
      message="This round can’t be resumed."
      actions={[{ label: 'Leave', onPress: onLeave }]}
      closeLabel="Keep practising"
      onClose={() => setAsking(false)}
    />
  );
}
