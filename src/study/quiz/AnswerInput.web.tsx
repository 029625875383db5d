import { useImperativeHandle, useRef } from 'react';
import { kanaBeforeCaret } from '../../domain/kana/kanaBeforeCaret';
import { JAPANESE_FONT } from '../../ui/japanese';
import { TARGET } from '../../ui/tokens';
import { ANSWER_LABEL, type AnswerInputProps } from './answerInputProps';

/** Safari ends a composition before it reports the Enter that ended it, but with this code. */
const COMPOSING_KEY_CODE = 229;

/** A plain input, since converting needs the caret and the state of the composition. */
export function AnswerInput(props: AnswerInputProps) {
  const { ref, value, placeholder, color, japanese, convert, onChange, onSubmit } = props;
  const input = useRef<HTMLInputElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        // Focusing lays the page out, even if the field has the focus already.
        if (document.activeElement !== input.current) input.current?.focus({ preventScroll: true });
      },
    }),
    [],
  );

  function settle(field: HTMLInputElement) {
    if (convert) {
      const { text, caret } = kanaBeforeCaret(
        field.value,
        field.selectionStart ?? field.value.length,
      );
      if (text !== field.value) {
        field.value = text;
        field.setSelectionRange(caret, caret);
      }
    }
    onChange(field.value);
  }

  return (
    <input
      ref={input}
      aria-label={ANSWER_LABEL}
      lang={japanese ? 'ja' : 'en'}
      value={value}
      placeholder={placeholder}
      onChange={({ target, nativeEvent }) =>
        (nativeEvent as InputEvent).isComposing ? onChange(target.value) : settle(target)
      }
      onCompositionEnd={event => settle(event.currentTarget)}
      onKeyDown={event => {
        const { key, repeat, nativeEvent, currentTarget } = event;
        const composing = nativeEvent.isComposing || nativeEvent.keyCode === COMPOSING_KEY_CODE;
        if (key !== 'Enter' || composing) return;
        // It would otherwise set off three more events before the mark is painted.
        event.preventDefault();
        if (!repeat) onSubmit(currentTarget.value);
      }}
      enterKeyHint="go"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect="off"
      spellCheck={false}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: TARGET,
        padding: 0,
        border: 0,
        outline: 0,
        background: 'none',
        color,
        fontFamily: JAPANESE_FONT.fontFamily,
        fontSize: props.fontSize,
        textAlign: 'center',
      }}
    />
  );
}
