import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While this screen is in view, Android's back button does this in place of leaving, if given. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const takesOver = useIsFocused() && !!onBack && Platform.OS === 'android';
  const press = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!takesOver) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => listener.remove();
  }, [takesOver]);
}
