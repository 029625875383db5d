import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from './tokens';

export function useLayout(): { wide: boolean; width: number; height: number } {
  const { width, height } = useWindowDimensions();
  return { wide: width >= WIDE_FROM, width, height };
}
