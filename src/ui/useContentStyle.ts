import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, space } from './tokens';

export type ContentWidth = keyof typeof CONTENT_WIDTH;

/** A centred column with the screen's margins, clear of a notch at either side. */
export function useColumnStyle(width: ContentWidth = 'readable'): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return useMemo(
    () => ({
      width: '100%',
      maxWidth: CONTENT_WIDTH[width] + left + right,
      alignSelf: 'center',
      paddingLeft: space.lg + left,
      paddingRight: space.lg + right,
    }),
    [width, left, right],
  );
}

/** The `contentContainerStyle` of a list that fills a screen: the column, clear of the home bar. */
export function useContentStyle(width?: ContentWidth): ViewStyle {
  const column = useColumnStyle(width);
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ ...column, flexGrow: 1, paddingTop: space.xs, paddingBottom: space.lg + bottom }),
    [column, bottom],
  );
}
