import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useKeyboardHeight } from './useKeyboardHeight';

/** Fills its parent, less what the keyboard covers. It must start at the top of the window. */
export function KeyboardSafe({ style, ...rest }: ViewProps) {
  // Only the browser uses this padding: on phones the view replaces it with the true overlap.
  const paddingBottom = useKeyboardHeight();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      {...rest}
      style={[{ flex: 1 }, style, { paddingBottom }]}
    />
  );
}
