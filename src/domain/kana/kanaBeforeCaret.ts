import { kanaAsTyped } from './kanaAsTyped';

/** Converts only what precedes the caret, and says where the caret then belongs. */
export function kanaBeforeCaret(text: string, caret: number): { text: string; caret: number } {
  const before = kanaAsTyped(text.slice(0, caret));
  return { text: before + text.slice(caret), caret: before.length };
}
