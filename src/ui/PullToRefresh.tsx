import type { ReactNode } from 'react';
import { RefreshControl, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

export interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
  /** Android's scroll view passes these two when it wraps itself in the control. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The `refreshControl` of a scroll view or list. */
export function PullToRefresh(props: PullToRefreshProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      {...props}
      tintColor={colors.muted}
      colors={[colors.ink]}
      progressBackgroundColor={colors.surface}
    />
  );
}
