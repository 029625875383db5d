import { memo } from 'react';
import { Platform } from 'react-native';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { COMMAND_LABELS, SHORTCUTS } from './shortcuts';

const MARKS = Object.entries(SHORTCUTS).map(([key, command]) => [key, COMMAND_LABELS[command]]);
const TYPED = [['Enter', 'Submit, then move on'], ...MARKS];
const SELF_GRADED =
  Platform.OS === 'web'
    ? [['Enter', 'Show the answer'], ['1', 'I was wrong'], ['2', 'I was right'], ...MARKS]
    : // A phone hears keys only through a text field, and this card has none.
      [['Tab', 'Move between the buttons']];

/** Fills the second pane until details are asked for. */
export const ShortcutsCard = memo(function ShortcutsCard({ selfGraded }: { selfGraded: boolean }) {
  const styles = useStyles();
  return (
    <Card
      title="Details appear here"
      subtitle="Answer, then ask for them. With a keyboard:"
      gap="sm"
    >
      {(selfGraded ? SELF_GRADED : TYPED).map(([key, action]) => (
        <Row key={key} gap="md">
          <Text variant="caption" align="center" style={styles.key}>
            {key}
          </Text>
          <Text variant="caption" tone="muted">
            {action}
          </Text>
        </Row>
      ))}
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  key: {
    minWidth: 52,
    overflow: 'hidden',
    padding: space.xs,
    borderRadius: space.sm,
    backgroundColor: colors.raised,
  },
}));
