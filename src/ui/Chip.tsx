import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SubjectKind } from '../domain/subject';
import { TickBox } from './TickBox';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'testID'> {
  label: string;
  selected: boolean;
  onChange: (selected: boolean) => void;
  /** Fills it with this kind's colour when selected, rather than with ink. */
  kind?: SubjectKind;
  /** Shown in place of the label. */
  children?: ReactNode;
}

/** A checkbox that flows in a wrapping row. */
export function Chip({ label, selected, onChange, kind, children, ...control }: Props) {
  const styles = useStyles();
  const { colors, fills } = useTheme();
  const fill = kind ? fills[kind] : colors.ink;
  const tone = kind ? 'onFill' : 'onInk';
  return (
    <Touchable
      {...control}
      role="checkbox"
      aria-label={label}
      aria-checked={selected}
      onPress={() => onChange(!selected)}
      style={[styles.chip, selected && { backgroundColor: fill, borderColor: fill }]}
    >
      <TickBox checked={selected} tone={tone} />
      {children ?? <Text tone={selected ? tone : 'ink'}>{label}</Text>}
    </Touchable>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.removable}>
      <View style={styles.ground} />
      <Text style={styles.words}>{label}</Text>
      <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.remove}>
        <Icon name="close" size={16} />
      </Touchable>
    </View>
  );
}

/** The dashed chip that ends a row of removable ones. */
export function AddChip({ label, ...control }: { label: string } & TouchableProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...control} style={styles.add}>
      <View style={[styles.ground, styles.dashed]} />
      <Icon name="add" size={16} />
      <Text style={styles.words}>{label}</Text>
    </Touchable>
  );
}

const ROW = { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' } as const;
const PILL_RADIUS = 18;

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    ...ROW,
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  removable: { ...ROW, paddingLeft: space.md },
  add: { ...ROW, gap: space.xs, paddingHorizontal: space.md, borderRadius: PILL_RADIUS },
  // Drawn shorter than the target that it marks.
  ground: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: 0,
    right: 0,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.raised,
  },
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: 'transparent',
  },
  words: { paddingVertical: space.sm },
  remove: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -space.sm,
    borderRadius: PILL_RADIUS,
  },
}));
