import { uploadCountsQuery } from '../../state/uploads';
import { useSyncStatus } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { Banner } from '../../ui/Banner';
import { formatCount } from '../../ui/format';
import { useNavigator } from '../routes';
import { PermissionBanner } from './PermissionBanner';
import { describeUnsent, PROBLEMS } from './wording';

/** Whatever stands between the learner's work and the service. Usually nothing. */
export function SyncBanners() {
  const navigator = useNavigator();
  const problem = useSyncStatus('problem');
  const counts = useQuery(uploadCountsQuery);
  const unsent = counts && describeUnsent(counts);
  const details = { label: 'Details', onPress: () => navigator.navigate('SyncStatus') };
  // Being underground is nothing to be alarmed by.
  const offline = problem === 'unreachable' ? PROBLEMS.unreachable.message : undefined;
  return (
    <>
      {offline && !unsent && <Banner icon="offline" message={offline} />}
      {problem && !offline && <Banner variant="warning" {...PROBLEMS[problem]} />}
      <PermissionBanner />
      {unsent ? (
        <Banner
          icon={offline ? 'offline' : 'upload'}
          message={`${unsent} waiting to upload`}
          detail={offline}
          action={details}
        />
      ) : null}
      {counts && counts.unseenRefusals > 0 && (
        <Banner
          variant="warning"
          message={`The service refused ${formatCount(counts.unseenRefusals, 'upload')}`}
          action={{ ...details, label: 'See why' }}
        />
      )}
    </>
  );
}
