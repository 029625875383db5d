import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from './Icon';
import type { PullToRefreshProps } from './PullToRefresh';
import { makeStyles, useTheme } from './theme';
import { radius, space } from './tokens';

/** How far a finger travels down before letting go refreshes. */
const PULL = 96;

/** react-native-web's RefreshControl does nothing. This takes its place inside the scroller. */
export function PullToRefresh({ refreshing, onRefresh }: PullToRefreshProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const anchor = useRef<HTMLDivElement>(null);
  const [progress, setProgress] = useState(0);
  const onPulled = useEffectEvent(() => refreshing || onRefresh());
  useEffect(() => {
    const scroller = anchor.current?.parentElement;
    return scroller ? watchPulls(scroller, setProgress, () => onPulled()) : undefined;
  }, []);

  const shown = refreshing ? 1 : progress;
  const transform = [{ translateY: shown * space.xl }, { rotate: `${shown * 360}deg` }];
  return (
    <div ref={anchor} style={{ position: 'relative', zIndex: 1 }}>
      {shown > 0 && (
        <View style={[styles.badge, { opacity: shown, transform }]}>
          {refreshing ? (
            <ActivityIndicator aria-label="Refreshing" color={colors.ink} />
          ) : (
            <Icon name="refresh" />
          )}
        </View>
      )}
    </div>
  );
}

function watchPulls(
  scroller: HTMLElement,
  onProgress: (progress: number) => void,
  onPulled: () => void,
): () => void {
  const watching = new AbortController();
  const on = (type: `touch${'start' | 'move' | 'end' | 'cancel'}`, act: (y: number) => void) =>
    scroller.addEventListener(type, event => act(event.changedTouches[0]?.clientY ?? 0), {
      passive: true,
      signal: watching.signal,
    });
  // A touch that began below the top is a scroll, and never makes progress.
  let startY = Infinity;
  const progressAt = (y: number) => Math.min(1, Math.max(0, (y - startY) / PULL));

  on('touchstart', y => (startY = scroller.scrollTop <= 0 ? y : Infinity));
  on('touchmove', y => onProgress(progressAt(y)));
  on('touchcancel', () => onProgress(0));
  on('touchend', y => {
    if (progressAt(y) === 1) onPulled();
    onProgress(0);
  });
  return () => watching.abort();
}

const BADGE = 40;

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -space.lg,
    left: '50%',
    width: BADGE,
    height: BADGE,
    marginLeft: -BADGE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
