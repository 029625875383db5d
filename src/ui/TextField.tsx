import { useId, useState, type ReactNode, type Ref, type ComponentRef } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { browserProps } from './browserProps';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { JAPANESE_FONT, JAPANESE_PROPS, splitJapanese } from './japanese';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { radius, space, TARGET } from './tokens';
import { useAlert } from './useAlert';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

interface Props extends TextInputProps {
  label: string;
  /** The label is then only read out. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces the hint, and is read out. */
  error?: string | null;
  icon?: IconName;
  /** Inside the field, at its right: an `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextFieldHandle>;
}

export function TextField(props: Props) {
  const { label, hideLabel, hint, error, icon, trailing, style, ...input } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error || hint;
  const alert = useAlert(error);
  const japanese = splitJapanese(input.value ?? '').length > 1;
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View style={[styles.frame, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          {...browserProps({ 'aria-invalid': !!error, 'aria-describedby': note && noteId })}
          {...(japanese && JAPANESE_PROPS)}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.lines, japanese && JAPANESE_FONT, style]}
        />
        {trailing}
      </View>
      {note ? (
        <Text id={noteId} {...alert} variant="caption" tone={error ? 'wrong' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    outlineColor: colors.ink,
  },
  focused: { borderColor: colors.ink, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: colors.wrong, outlineColor: colors.wrong },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: space.md,
    // Safari on a phone zooms in on any smaller field.
    fontSize: 16,
    color: colors.ink,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 96, textAlignVertical: 'top' },
}));
