import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme';
import type { Tone } from './tokens';

interface Props extends Pick<ListRowProps, 'label' | 'detail' | 'value' | 'disabled' | 'testID'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ checked, onChange, ...row }: Props) {
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      leading={<TickBox checked={checked} tone="ink" />}
      trailing={null}
    />
  );
}

/** The drawing alone. The tone is that of the ticked box. */
export function TickBox({ checked, tone }: { checked: boolean; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { borderColor: checked ? colors[tone] : colors.outline }]}>
      {checked && <Icon name="check" size={13} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 5,
  },
});
