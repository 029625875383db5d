import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

type ShowDialog = (draw: (close: () => void) => ReactNode) => void;

const DialogContext = createContext<ShowDialog>(() => {
  throw new Error('A dialog was opened outside its host.');
});

/** Holds a dialog above every screen, so that typed text outlasts a rotation or a navigation. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const show = useCallback<ShowDialog>(draw => setDialog(draw(() => setDialog(null))), []);
  return (
    <DialogContext value={show}>
      {children}
      {dialog}
    </DialogContext>
  );
}

export const useShowDialog = () => useContext(DialogContext);
