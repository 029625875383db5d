import { useSyncStatus } from '../../state/useApp';
import { Banner } from '../../ui/Banner';
import { useNavigator } from '../routes';
import { describeMissing } from './wording';

/** Names what the token may not do, from the first refusal on. */
export function PermissionBanner() {
  const navigator = useNavigator();
  const missing = useSyncStatus('missingPermissions');
  if (missing.length === 0) return null;
  return (
    <Banner
      variant="warning"
      icon="key"
      message={describeMissing(missing)}
      detail="Your work is kept here, and uploads once the token allows it."
      action={{ label: 'Replace token', onPress: () => navigator.navigate('ReplaceToken') }}
    />
  );
}
