import { PERMISSIONS } from '../../domain/outbox/work';
import { Card } from '../../ui/Card';
import { Link } from '../../ui/Link';
import { ListRow } from '../../ui/ListRow';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PERMISSION_USES } from './wording';

const TOKEN_PAGE = 'https://www.wanikani.com/settings/personal_access_tokens';

export function TokenHelp() {
  return (
    <Card title="Where to find your token" gap="sm">
      <Text tone="muted">
        In WaniKani’s settings, generate a new token with these four permissions ticked, then paste
        it here.
      </Text>
      <Stack gap="none">
        {PERMISSIONS.map(permission => (
          <ListRow
            key={permission}
            icon="check"
            label={permission}
            detail={PERMISSION_USES[permission]}
          />
        ))}
      </Stack>
      <Link label="Open the token page" url={TOKEN_PAGE} />
    </Card>
  );
}
