import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sum } from '../../domain/forecast/statistics';
import { STAGE_GROUPS } from '../../domain/srs';
import { SUBJECT_KINDS } from '../../domain/subject';
import type { Overview } from '../../state/progress';
import { useNavigator } from '../../study/routes';
import { SegmentedBar } from '../../ui/Bars';
import { Card } from '../../ui/Card';
import { formatCount, formatNumber } from '../../ui/format';
import { KIND_PLURALS } from '../../ui/kindNames';
import { Span, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** In larger text, counts in the thousands would touch, so they get a line of their own. */
function useColumns() {
  return useWindowDimensions().fontScale > 1.1 ? stacked : sideBySide;
}

export function StagesCard({ groups }: Pick<Overview, 'groups'>) {
  const columns = useColumns();
  const most = Math.max(1, ...groups.map(({ total }) => total));
  const learned = sum(groups, ({ total }) => total);
  return (
    <Card title="Stages" trailing={`${formatCount(learned, 'item')} learned`} gap="xs">
      <View aria-hidden style={[styles.row, styles.head]}>
        <View style={columns.name} />
        {SUBJECT_KINDS.map(kind => (
          <View key={kind} style={[styles.cell, columns.cell]}>
            <Text variant="micro" tone={kind} maxFontSizeMultiplier={1.5}>
              {KIND_PLURALS[kind]}
            </Text>
          </View>
        ))}
      </View>
      {groups.map(row => (
        <StageRow key={row.group} {...row} most={most} />
      ))}
    </Card>
  );
}

function StageRow({ group, total, byKind, most }: Overview['groups'][number] & { most: number }) {
  const navigator = useNavigator();
  const { fills } = useTheme();
  const columns = useColumns();
  const { name } = STAGE_GROUPS[group];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${name} ${formatCount(total, 'item')}`}
        onPress={() => navigator.navigate('StageItems', { group })}
        style={[styles.name, columns.name]}
      >
        <Text variant="caption" tone="muted">
          <Span bold tone="ink">
            {name}
          </Span>{' '}
          {formatNumber(total)}
        </Text>
        {total > 0 && (
          <View aria-hidden style={[styles.bar, { width: `${(100 * total) / most}%` }]}>
            <SegmentedBar
              label={name}
              segments={SUBJECT_KINDS.map(kind => ({ value: byKind[kind], color: fills[kind] }))}
            />
          </View>
        )}
      </Touchable>
      {SUBJECT_KINDS.map(kind => (
        <Touchable
          key={kind}
          aria-label={`${formatNumber(byKind[kind])} ${name} ${KIND_PLURALS[kind].toLowerCase()}`}
          onPress={() => navigator.navigate('StageItems', { group, kind })}
          style={[styles.cell, columns.cell]}
        >
          <Text
            variant="label"
            tone={byKind[kind] > 0 ? kind : 'muted'}
            maxFontSizeMultiplier={1.7}
          >
            {formatNumber(byKind[kind])}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const TARGET_SHAPE = { justifyContent: 'center', borderRadius: radius.control } as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -space.xs },
  head: { marginTop: space.sm },
  name: { ...TARGET_SHAPE, gap: space.xs },
  // Wide enough for a mark of each kind.
  bar: { minWidth: 22 },
  cell: { ...TARGET_SHAPE, alignItems: 'center' },
});
const sideBySide = StyleSheet.create({ name: { flex: 1 }, cell: { width: 60 } });
const stacked = StyleSheet.create({ name: { width: '100%' }, cell: { width: '33.3%' } });
