import { Appearance } from 'react-native';
import type { Scheme } from './tokens';

/** Makes what the system draws, such as the keyboard and scroll bars, match the app. */
export function applyAppearance(appearance: Scheme | 'system'): void {
  Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
}
