import { useStore } from 'zustand';
import type { Settings } from '../../domain/settings';
import { useApp } from '../../state/useApp';
import { useToast } from '../../ui/Toast';

export const NOT_SAVED = 'That setting couldn’t be saved. Free some space, then try again.';

/** Gives a control the `value` and `onChange` of a setting. */
export function useSettings() {
  const { settings } = useApp();
  const values = useStore(settings.store);
  const toast = useToast();
  return <Name extends keyof Settings>(name: Name) => ({
    value: values[name],
    onChange: (value: Settings[Name]) =>
      void settings.change({ [name]: value }).catch(() => toast(NOT_SAVED)),
  });
}
