import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { makeStyles } from './theme';
import { radius } from './tokens';

interface Props extends Pick<ListRowProps, 'label' | 'detail' | 'disabled' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so a native one inside it would be a second control. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.ink, backgroundColor: colors.ink },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onInk },
}));
