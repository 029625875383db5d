import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system answers asynchronously, so later callers start from its last answer.
let lastKnown = false;

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(lastKnown);
  useEffect(() => {
    function update(enabled: boolean) {
      if (enabled !== reduced) setReduced(enabled);
      lastKnown = enabled;
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(update);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
    return () => listener.remove();
  }, [reduced]);
  return reduced;
}
