import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from './tokens';
import { useLayout } from './useLayout';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: Props) {
  const spacing = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[spacing, grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Stack gap="sm" align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

/** Side by side on a wide screen, and otherwise one under the other. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const { wide } = useLayout();
  return (
    <Stack gap={wide ? 'lg' : 'md'} style={wide && styles.row}>
      <Stack grow={wide}>{left}</Stack>
      <Stack grow={wide}>{right}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
