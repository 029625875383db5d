import { Platform } from 'react-native';

/** Props that only react-native-web knows, to be spread. A phone gets none of them. */
export function browserProps(props: Record<string, unknown>): object | undefined {
  return Platform.OS === 'web' ? props : undefined;
}
