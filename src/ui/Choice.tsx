import { View } from 'react-native';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  /** A list shows each one's `detail` under its label, and its `note` at the right. */
  options: readonly { value: Value; label: string; detail?: string; note?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few short options, side by side. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'onInk' : 'ink'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One of several options, a row each. */
export function RadioList<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ListRow
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          detail={option.detail}
          value={option.note}
          onPress={() => onChange(option.value)}
          leading={<View style={[styles.ring, option.value === value && styles.filled]} />}
          trailing={null}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.ink },
  ring: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.pill,
  },
  filled: { borderWidth: 6, borderColor: colors.ink },
}));
