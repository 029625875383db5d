import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { browserProps } from './browserProps';
import { Button, type Action, type ButtonVariant } from './Button';
import { KeyboardSafe } from './KeyboardSafe';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { useReducedMotion } from './useReducedMotion';

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  /** From the top down. The first is primary unless it says otherwise. */
  actions?: (Action & { variant?: ButtonVariant; busy?: boolean; disabled?: boolean })[];
  /** Called by the last button, Escape and Android's back button. */
  onClose: () => void;
  closeLabel?: string;
  /** It holds a text field. */
  typing?: boolean;
  children?: ReactNode;
}

/** A tap outside does not close it, since it may hold typed text. */
export function Dialog(props: Props) {
  const { visible = true, title, message, actions = [], onClose, closeLabel = 'Cancel' } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const margins = { paddingTop: top + space.lg, paddingBottom: bottom + space.lg };
  // Android reports the keyboard from the app's window, and a dialog has a window of its own.
  const aboveKeyboard = props.typing && Platform.OS === 'android';
  return (
    <Modal
      {...browserProps({ 'aria-label': title })}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardSafe>
        <ScrollView
          contentContainerStyle={[styles.centre, aboveKeyboard && styles.top, margins]}
          keyboardShouldPersistTaps="handled"
        >
          <Stack gap="lg" style={styles.dialog} onAccessibilityEscape={onClose}>
            <Stack gap="sm">
              <Text variant="title" heading={2}>
                {title}
              </Text>
              {message !== undefined && <Text tone="muted">{message}</Text>}
            </Stack>
            {props.children}
            <Stack gap="sm">
              {actions.map((action, index) => (
                <Button key={index} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
              ))}
              <Button
                label={closeLabel}
                variant={actions.length > 0 ? 'quiet' : 'secondary'}
                onPress={onClose}
              />
            </Stack>
          </Stack>
        </ScrollView>
      </KeyboardSafe>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  top: { justifyContent: 'flex-start' },
  dialog: {
    width: '100%',
    maxWidth: 420,
    padding: space.xl,
    paddingBottom: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
