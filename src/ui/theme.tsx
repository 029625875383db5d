import { createContext, useContext, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { applyAppearance } from './applyAppearance';
import { THEMES, type Scheme, type Theme } from './tokens';

const ThemeContext = createContext(THEMES.light);

interface Props {
  appearance: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  useLayoutEffect(() => applyAppearance(appearance), [appearance]);
  return (
    <ThemeContext value={THEMES[appearance === 'system' ? system : appearance]}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook whose styles are built once for each theme, on first use. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const built: Partial<Record<Scheme, Readonly<Styles>>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}
