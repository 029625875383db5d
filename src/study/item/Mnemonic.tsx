import { Icon } from '../../ui/Icon';
import { Markup } from '../../ui/Markup';
import { Row, Stack } from '../../ui/Stack';

export function Mnemonic({ story, hint }: { story: string | null; hint: string | null }) {
  return (
    <>
      {story ? <Markup source={story} /> : null}
      {hint ? (
        <Row align="flex-start">
          <Icon name="hint" size={18} tone="muted" />
          <Stack grow>
            <Markup source={hint} variant="caption" tone="muted" />
          </Stack>
        </Row>
      ) : null}
    </>
  );
}
