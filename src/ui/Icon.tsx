import { memo } from 'react';
import { View } from 'react-native';
import { ICONS, type IconName } from './icons';
import { useTheme } from './theme';
import type { Tone } from './tokens';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'ink' }: Props) {
  const Drawing = ICONS[name];
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[tone]} />
    </View>
  );
});
