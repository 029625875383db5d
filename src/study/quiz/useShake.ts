import { useEffect, useMemo, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from '../../ui/useReducedMotion';

const SWINGS = [-10, 10, -6, 6, 0];
const SWING_MS = 50;

/** A style that shakes each time that `cause` is a new thing. */
export function useShake(cause: object | null) {
  const [offset] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  useEffect(() => {
    if (!cause || still) return;
    const useNativeDriver = Platform.OS !== 'web';
    const shake = Animated.sequence(
      SWINGS.map(toValue =>
        Animated.timing(offset, { toValue, duration: SWING_MS, useNativeDriver }),
      ),
    );
    shake.start();
    return () => shake.reset();
  }, [cause, still, offset]);
  return useMemo(() => ({ transform: [{ translateX: offset }] }), [offset]);
}
