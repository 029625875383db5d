import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, Role, StyleProp, ViewStyle } from 'react-native';
import { KEEP_FOCUS } from './browserProps';
import { TARGET } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  role?: Role;
  /** In the browser, a press leaves the focus in the text field, and so the keyboard up. */
  keepFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a full-sized target that shows a press and keyboard focus. */
export function Touchable({ role = 'button', keepFocus, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...(keepFocus && KEEP_FOCUS)}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, outlineOffset: 2, userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
