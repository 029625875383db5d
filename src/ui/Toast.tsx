import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { makeStyles } from './theme';
import { CONTENT_WIDTH, radius, space, TARGET } from './tokens';
import { useAlert } from './useAlert';

const SHOWN_MS = 1500;
const SHOWN_MS_PER_CHARACTER = 60;

const ToastContext = createContext<((text: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ id: number; text: string } | null>(null);
  const show = useCallback(
    (text: string) => setToast(last => ({ id: (last?.id ?? 0) + 1, text })),
    [],
  );
  useEffect(() => {
    if (!toast) return;
    const shownFor = SHOWN_MS + toast.text.length * SHOWN_MS_PER_CHARACTER;
    const timer = setTimeout(() => setToast(null), shownFor);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast key={toast.id} text={toast.text} />}
    </ToastContext>
  );
}

/** Gives a function that shows a short message and has it read out. */
export function useToast(): (text: string) => void {
  const show = useContext(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it.');
  return show;
}

// Under the title bar, where it meets neither the keyboard nor the buttons just above it.
function Toast({ text }: { text: string }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.place, { top: top + TARGET + space.xl }]}>
      <Text {...useAlert(text)} variant="label" tone="onInk" align="center" style={styles.toast}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: CONTENT_WIDTH.readable,
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
}));
