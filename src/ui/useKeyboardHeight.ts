import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IOS = Platform.OS === 'ios';

/** How much of the window's foot the keyboard covers, or 0 while it is down. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(IOS ? 'keyboardWillShow' : 'keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(IOS ? 'keyboardWillHide' : 'keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  // Android leaves out the navigation bar, which an edge-to-edge window runs under.
  return IOS || height === 0 ? height : height + bottom;
}
