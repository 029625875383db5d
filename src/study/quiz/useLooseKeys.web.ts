import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Hears keys pressed outside any field. `onKey` says whether it used the key. */
export function useLooseKeys(onKey: (key: string) => boolean): void {
  const focused = useIsFocused();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const { key, target, ctrlKey, metaKey, repeat, defaultPrevented } = event;
    if (ctrlKey || metaKey || repeat || defaultPrevented || !(target instanceof Element)) return;
    // Enter and Space belong to a control that has the focus.
    const owners =
      key === 'Enter' || key === ' ' ? 'button, a, [role=checkbox], [role=switch], ' : '';
    if (!target.closest(`${owners}input, textarea, [aria-modal]`) && onKey(key))
      event.preventDefault();
  });
  useEffect(() => {
    if (!focused) return;
    const listening = new AbortController();
    document.addEventListener('keydown', event => onKeyDown(event), { signal: listening.signal });
    return () => listening.abort();
  }, [focused]);
}
