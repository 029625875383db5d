import { useEffect } from 'react';
import { explainOutcome } from '../../domain/outbox/receipt';
import { acknowledgeRefusals, unacceptedQuery, uploadCountsQuery } from '../../state/uploads';
import { useApp, useSyncStatus } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator } from '../../study/routes';
import { PermissionBanner } from '../../study/sync/PermissionBanner';
import { describeUnsent, PROBLEMS } from '../../study/sync/wording';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/Toast';

export function SyncStatusScreen() {
  const app = useApp();
  const toast = useToast();
  const problem = useSyncStatus('problem');
  const busy = useSyncStatus('activity') !== 'idle';
  const counts = useQuery(uploadCountsQuery);
  const unaccepted = useQuery(unacceptedQuery) ?? [];
  useEffect(() => acknowledgeRefusals(app), [app]);
  return (
    <Screen title="Sync status" onBack={useNavigator().goBack}>
      {problem && <Banner variant="warning" {...PROBLEMS[problem]} />}
      <PermissionBanner />
      <Card
        title={counts && `${describeUnsent(counts) || 'Nothing'} waiting to upload`}
        subtitle="Downloading again keeps unsent work and history."
      >
        <Button label="Sync now" busy={busy} onPress={() => void app.syncing.sync()} />
        <Button
          label="Download everything again"
          variant="secondary"
          onPress={() =>
            void app.syncing.downloadAgain().catch(() => toast(PROBLEMS.storage.message))
          }
        />
      </Card>
      {unaccepted.length > 0 && (
        <Card title="Refused or already recorded" gap="none">
          {unaccepted.map(({ id, name, outcome }) => (
            <ListRow key={id} label={name ?? 'An item'} detail={explainOutcome(outcome)} />
          ))}
        </Card>
      )}
    </Screen>
  );
}
