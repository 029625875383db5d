import { useMemo, useRef, useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';

/** How far the finger travels before the card follows, and before letting go skips. */
const GRIP = 10;
const SKIP_AT = 72;
const LONGEST_FOLLOW = 40;

/** Handlers for the card, and a style that makes its prompt follow the finger. */
export function usePullToSkip(onSkip: (() => void) | undefined) {
  const [pull] = useState(() => new Animated.Value(0));
  const latest = useRef(onSkip);
  latest.current = onSkip;

  const { panHandlers } = useMemo(() => {
    // Taken as the pull begins, so that it skips that card or none.
    let skip: (() => void) | undefined;
    const settle = () =>
      Animated.timing(pull, {
        toValue: 0,
        duration: 120,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        !!latest.current && dy > GRIP && dy > Math.abs(dx),
      onPanResponderGrant: () => {
        skip = latest.current;
      },
      onPanResponderMove: (_, { dy }) =>
        pull.setValue(Math.min(Math.max(dy, 0) / 2, LONGEST_FOLLOW)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_, { dy }) => {
        settle();
        if (dy >= SKIP_AT - GRIP) skip?.();
      },
    });
  }, [pull]);

  const follow = useMemo(() => ({ transform: [{ translateY: pull }] }), [pull]);
  return { panHandlers, follow };
}
