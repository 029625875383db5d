import { createContext, useContext, useEffect, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { applyAppearance } from './applyAppearance';
import { THEMES, type Scheme, type Theme } from './tokens';

const ThemeContext = createContext(THEMES.light);

/** Leaves the first screen the processor to itself. */
const STYLES_AHEAD_MS = 300;

const styleBuilders: ((theme: Theme) => unknown)[] = [];

interface Props {
  appearance: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? system : appearance];
  useLayoutEffect(() => applyAppearance(appearance), [appearance]);
  // In a browser, new styles make the page's whole style sheet be read again as a screen opens.
  useEffect(() => {
    const timer = setTimeout(() => styleBuilders.forEach(build => build(theme)), STYLES_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [theme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook whose styles are built once for each theme. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const built: Partial<Record<Scheme, Readonly<Styles>>> = {};
  const stylesFor = (theme: Theme) => (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  styleBuilders.push(stylesFor);
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
