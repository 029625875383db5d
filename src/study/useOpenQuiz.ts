import { useRef, useState } from 'react';
import type { Opening } from '../state/sessions';
import { formatCount } from '../ui/format';
import { useToast } from '../ui/Toast';
import { useNavigator } from './routes';

/**
 * Starts a session and goes to it, or says why not. A second press meanwhile does nothing.
 * `replace` is for a screen that the learner should not come back to.
 */
export function useOpenQuiz(how: 'push' | 'replace' = 'push') {
  const navigator = useNavigator();
  const toast = useToast();
  const [opening, setOpening] = useState(false);
  const underWay = useRef(false);

  async function open(start: () => Promise<Opening>) {
    if (underWay.current) return;
    underWay.current = true;
    setOpening(true);
    try {
      const { started, heldBack } = await start();
      if (heldBack > 0)
        toast(`${formatCount(heldBack, 'radical')} held back: the image can’t be loaded just now`);
      else if (!started) toast('Nothing to ask just now');
      if (started) navigator[how]('Quiz');
    } catch {
      toast('Couldn’t read your items. Please try again.');
    } finally {
      underWay.current = false;
      setOpening(false);
    }
  }

  return { opening, open: (start: () => Promise<Opening>) => void open(start) };
}
