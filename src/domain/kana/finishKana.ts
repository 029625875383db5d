import { kanaAsTyped } from './kanaAsTyped';

/** The conversion at submit, when an n has nothing left to wait for. 'san' → 'さん' */
export function finishKana(text: string): string {
  return kanaAsTyped(text).replace(/n(?![a-z])/g, 'ん');
}
