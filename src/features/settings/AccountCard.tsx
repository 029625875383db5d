import { useState } from 'react';
import { uploadCountsQuery } from '../../state/uploads';
import { useLearner } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator } from '../../study/routes';
import { Card } from '../../ui/Card';
import { formatNumber } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { SignOutDialog } from './SignOutDialog';

export function AccountCard() {
  const { navigate } = useNavigator();
  const learner = useLearner();
  const counts = useQuery(uploadCountsQuery);
  const [signingOut, setSigningOut] = useState(false);
  const waiting = counts ? counts.results + counts.edits : 0;
  return (
    <Card
      title="Account"
      subtitle={learner ? `${learner.username} · Level ${learner.level}` : undefined}
      gap="none"
    >
      <ListRow
        icon="upload"
        label="Sync status"
        value={waiting > 0 ? `${formatNumber(waiting)} waiting` : undefined}
        onPress={() => navigate('SyncStatus')}
      />
      <ListRow icon="key" label="Replace token" onPress={() => navigate('ReplaceToken')} />
      <ListRow icon="info" label="About" onPress={() => navigate('About')} />
      <ListRow
        icon="signOut"
        label="Sign out"
        tone="wrong"
        trailing={null}
        onPress={() => setSigningOut(true)}
      />
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </Card>
  );
}
