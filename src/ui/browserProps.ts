import { Platform } from 'react-native';

/** Props that only react-native-web knows, to be spread. A phone gets none of them. */
export function browserProps(props: Record<string, unknown>): object | undefined {
  return Platform.OS === 'web' ? props : undefined;
}

export const MAIN = browserProps({ role: 'main' });
export const SCROLLS_BY_KEYBOARD = browserProps({ tabIndex: 0 });
/** A press leaves the focus in the text field, and so the keyboard up. */
export const KEEP_FOCUS = browserProps({ onMouseDown: (event: Event) => event.preventDefault() });
