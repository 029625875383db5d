import { useRef, useState, type TouchEvent } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from './Icon';
import type { PullToRefreshProps } from './PullToRefresh';
import { makeStyles, useTheme } from './theme';
import { radius, space } from './tokens';

/** How far a finger travels down before letting go refreshes. */
const PULL = 96;

/** react-native-web's own RefreshControl does nothing. */
export function PullToRefresh({ refreshing, onRefresh, children }: PullToRefreshProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const startY = useRef<number | null>(null);
  const [progress, setProgress] = useState(0);

  function start({ touches, currentTarget }: TouchEvent) {
    const atTop = (currentTarget.firstElementChild?.scrollTop ?? 0) <= 0;
    startY.current = atTop && touches.length === 1 ? (touches[0]?.clientY ?? null) : null;
  }
  function progressOf({ changedTouches }: TouchEvent) {
    const y = changedTouches[0]?.clientY;
    if (startY.current === null || y === undefined) return 0;
    return Math.min(1, Math.max(0, (y - startY.current) / PULL));
  }
  function end(event: TouchEvent) {
    if (progressOf(event) === 1 && !refreshing) onRefresh();
    setProgress(0);
  }

  const shown = refreshing ? 1 : progress;
  const transform = [{ translateY: shown * space.xl }, { rotate: `${shown * 360}deg` }];
  return (
    <div
      style={FRAME}
      onTouchStart={start}
      onTouchMove={event => setProgress(progressOf(event))}
      onTouchEnd={end}
      onTouchCancel={() => setProgress(0)}
    >
      {children}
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

const FRAME = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  position: 'relative',
} as const;

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -space.lg,
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
