import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './theme';
import type { Tone } from './tokens';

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
