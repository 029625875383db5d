import type { NavigationContainerRef } from '@react-navigation/native';
import type { Routes } from '../study/routes';

const entryDepth = () => (history.state as { depth?: number } | null)?.depth ?? 0;

/**
 * Keeps one history entry for each screen that Back can leave. React Navigation's linking would
 * give screens addresses, and Forward or a reload would then open a session that is over.
 */
export function followHistory(navigation: NavigationContainerRef<Routes>): () => void {
  let rewinding = false;

  function screenDepth() {
    const stack = navigation.getRootState();
    return (stack?.index ?? 0) + Math.sign(stack?.routes[0]?.state?.index ?? 0);
  }

  function matchScreens() {
    if (rewinding) return;
    const wanted = screenDepth();
    for (let depth = entryDepth() + 1; depth <= wanted; depth++) history.pushState({ depth }, '');
    rewinding = wanted < entryDepth();
    if (rewinding) history.go(wanted - entryDepth());
  }

  function onMove() {
    if (!rewinding && entryDepth() < screenDepth()) navigation.goBack();
    rewinding = false;
    matchScreens();
  }

  matchScreens();
  const stopListening = navigation.addListener('state', matchScreens);
  addEventListener('popstate', onMove);
  return () => {
    stopListening();
    removeEventListener('popstate', onMove);
  };
}
