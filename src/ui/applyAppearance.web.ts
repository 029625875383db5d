import { THEMES, type Scheme } from './tokens';

export function applyAppearance(appearance: Scheme | 'system'): void {
  const { style } = document.documentElement;
  style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  style.backgroundColor = `light-dark(${THEMES.light.colors.background}, ${THEMES.dark.colors.background})`;
}
