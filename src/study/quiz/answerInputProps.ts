import type { Ref } from 'react';

export interface AnswerInputProps {
  ref: Ref<{ focus(): void }>;
  value: string;
  placeholder: string;
  color: string;
  fontSize: number;
  /** Whether the answer wanted is Japanese. */
  japanese: boolean;
  /** Turns romaji into kana as it is typed. */
  convert: boolean;
  /** Allows keyboards that compose, such as the system's Japanese one. */
  anyKeyboard: boolean;
  /** Takes the last card's answer off the field's own text, where a phone has yet to empty it. */
  withoutLeftover(text: string, after: 'key' | 'submit'): string;
  onChange(text: string): void;
  /** Given the field's own text, which can be a key ahead of `value`. */
  onSubmit(text: string): void;
}

export const ANSWER_LABEL = 'Your answer';
