import { memo, useState } from 'react';
import { dashboardQuery, type Dashboard } from '../../state/dashboard';
import { useApp, useLearner, useSyncStatus } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator } from '../../study/routes';
import { SyncBanners } from '../../study/sync/SyncBanners';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LoadingState } from '../../ui/EmptyState';
import { formatAgo } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Columns } from '../../ui/Stack';
import { useLayout } from '../../ui/useLayout';
import { FirstSync } from './FirstSync';
import { HoursCard } from './HoursCard';
import { LessonsCard } from './LessonsCard';
import { LevelUpCard } from './LevelUpCard';
import { ReviewsCard } from './ReviewsCard';
import { VacationCard } from './VacationCard';

export function DashboardScreen() {
  const { syncing } = useApp();
  const { wide } = useLayout();
  const learner = useLearner();
  const busy = useSyncStatus('activity') !== 'idle';
  const figures = useQuery(dashboardQuery);
  // The system's spinner is for a pull alone: a sync that starts by itself must move nothing.
  const [pulled, setPulled] = useState(false);
  // A backlog can wait on the rate limit for a quarter of an hour, which is too long to spin.
  const paused = useSyncStatus('pausedUntil') !== null;
  if (pulled && paused) setPulled(false);

  function refresh() {
    setPulled(true);
    void syncing.sync().then(() => setPulled(false));
  }

  const busyWords = paused ? 'Syncing, at the pace that the service allows…' : 'Syncing…';
  const synced = figures
    ? `Synced ${formatAgo(figures.lastSyncAt, figures.now)}`
    : 'Not synced yet';

  return (
    <Screen
      title={learner ? `Level ${learner.level}` : 'Dashboard'}
      subtitle={busy || figures === undefined ? busyWords : synced}
      action={
        <IconButton
          icon="refresh"
          label="Refresh"
          busy={busy}
          onPress={() => void syncing.sync()}
        />
      }
      width={wide && figures !== null ? 'wide' : 'readable'}
      onRefresh={refresh}
      refreshing={pulled}
      testID="dashboard"
    >
      {figures === undefined && <LoadingState />}
      {figures === null && <FirstSync />}
      {figures && (
        <>
          <SyncBanners />
          <Cards figures={figures} />
        </>
      )}
    </Screen>
  );
}

// Memoised, since each upload during a session changes the sync status above, out of sight.
const Cards = memo(function Cards({ figures }: { figures: Dashboard }) {
  const navigator = useNavigator();
  const { wide } = useLayout();
  const onVacation = figures.learner.vacationStartedAt !== null;
  const practice = (
    <Card gap="none">
      <ListRow label="Practice" icon="practice" onPress={() => navigator.navigate('Practice')} />
    </Card>
  );
  return (
    <Columns
      left={
        <>
          {onVacation ? <VacationCard /> : <ReviewsCard {...figures} />}
          {!onVacation && <LessonsCard count={figures.lessons} main={figures.due.count === 0} />}
          {wide && practice}
        </>
      }
      right={
        <>
          <LevelUpCard {...figures} />
          {!onVacation && <HoursCard hours={figures.hours} />}
          {!wide && practice}
        </>
      }
    />
  );
});
