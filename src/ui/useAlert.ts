import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from './announce';

/** Has text read out as it appears. Spread the result on the element that shows it. */
export function useAlert(text: string | null | undefined): { role: 'alert' } | undefined {
  useEffect(() => {
    // The role is enough in a browser, and does nothing on a phone.
    if (text && Platform.OS !== 'web') announce(text);
  }, [text]);
  return text ? { role: 'alert' } : undefined;
}
