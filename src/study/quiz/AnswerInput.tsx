import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { kanaAsTyped } from '../../domain/kana/kanaAsTyped';
import { JAPANESE_FONT } from '../../ui/japanese';
import type { TextFieldHandle } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { TARGET } from '../../ui/tokens';
import { ANSWER_LABEL, type AnswerInputProps } from './answerInputProps';

// These never compose. One that does would repeat letters as they are turned into kana.
const PLAIN_KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function AnswerInput(props: AnswerInputProps) {
  const { ref, value, placeholder, color, convert, anyKeyboard, onChange, onSubmit } = props;
  const { colors, scheme } = useTheme();
  const input = useRef<TextFieldHandle>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  return (
    <TextInput
      ref={input}
      aria-label={ANSWER_LABEL}
      value={value}
      placeholder={placeholder}
      placeholderTextColor={colors.muted}
      onChangeText={field => {
        const text = props.withoutLeftover(field, 'key');
        onChange(convert ? kanaAsTyped(text) : text);
      }}
      onSubmitEditing={event => onSubmit(props.withoutLeftover(event.nativeEvent.text, 'submit'))}
      submitBehavior="submit"
      returnKeyType="go"
      keyboardType={anyKeyboard ? 'default' : PLAIN_KEYBOARD}
      keyboardAppearance={scheme}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      disableFullscreenUI
      maxFontSizeMultiplier={1.5}
      style={[styles.input, { color, fontSize: props.fontSize }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...JAPANESE_FONT,
    flex: 1,
    minHeight: TARGET,
    padding: 0,
    textAlign: 'center',
  },
});
