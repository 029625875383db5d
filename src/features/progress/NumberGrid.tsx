import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  /** At the usual text size. Larger text gets fewer. */
  columns: number;
  options: { value: number; text: string; label: string; chosen: boolean }[];
  onPress: (value: number) => void;
}

/** Many short options, such as levels or hours. */
export function NumberGrid({ label, role, columns, options, onPress }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const across = Math.max(1, Math.floor(columns / Math.max(1, fontScale)));
  const width = `${Math.floor(10000 / across) / 100}%` as const;
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.grid}>
      {options.map(({ value, text, label: name, chosen }) => (
        <View key={value} style={[styles.place, { width }]}>
          <Touchable
            role={role}
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onPress(value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Text variant="caption" bold={chosen} tone={chosen ? 'onInk' : 'ink'}>
              {text}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  place: { padding: 2, minWidth: 48 },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.ink },
}));
