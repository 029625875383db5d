import { PERMISSIONS } from '../../domain/outbox/work';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Link } from '../../ui/Link';
import { Row, Stack } from '../../ui/Stack';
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
      <Stack gap="xs">
        {PERMISSIONS.map(permission => (
          <Row key={permission} wrap justify="space-between">
            <Row>
              <Icon name="check" size={16} tone="muted" />
              <Text>{permission}</Text>
            </Row>
            <Text variant="caption" tone="muted">
              {PERMISSION_USES[permission]}
            </Text>
          </Row>
        ))}
      </Stack>
      <Link label="Open the token page" url={TOKEN_PAGE} />
    </Card>
  );
}
