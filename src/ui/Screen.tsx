import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAIN, SCROLLS_BY_KEYBOARD } from './browserProps';
import { IconButton } from './Button';
import { KeyboardSafe } from './KeyboardSafe';
import { PullToRefresh } from './PullToRefresh';
import { Text } from './Text';
import { makeStyles } from './theme';
import { space, TARGET } from './tokens';
import { useColumnStyle, useContentStyle, type ContentWidth } from './useContentStyle';
import { useKeyboardHeight } from './useKeyboardHeight';

interface TitleProps {
  title?: string;
  subtitle?: string;
  /** Adds a back button. A screen without one has the larger title of a tab. */
  onBack?: () => void;
  /** At the right of the title. */
  action?: ReactNode;
  width?: ContentWidth;
}

interface Props extends TitleProps {
  /** Replaces the title bar. It runs from edge to edge, and keeps clear of the status bar itself. */
  header?: ReactNode;
  /** False leaves the whole body to the children: give a list `useContentStyle()`. */
  scroll?: boolean;
  /** Stays in view under the body, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => void;
  refreshing?: boolean;
  testID?: string;
  children?: ReactNode;
}

export function Screen(props: Props) {
  const { header, scroll = true, footer, onRefresh, refreshing = false, width, children } = props;
  const styles = useStyles();
  const content = useContentStyle(width);
  return (
    <KeyboardSafe {...MAIN} testID={props.testID} style={styles.screen}>
      {header ?? <TitleBar {...props} />}
      {scroll ? (
        <ScrollView
          {...SCROLLS_BY_KEYBOARD}
          style={styles.scroller}
          contentContainerStyle={[content, styles.content, !!header && styles.underHeader]}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <Footer width={width}>{footer}</Footer> : null}
    </KeyboardSafe>
  );
}

function TitleBar({ title, subtitle, onBack, action, width }: TitleProps) {
  const styles = useStyles();
  const column = useColumnStyle(width);
  const { top } = useSafeAreaInsets();
  if (title === undefined && !onBack) return <View style={{ height: top + space.md }} />;
  return (
    <View style={[column, styles.bar, { paddingTop: top + (onBack ? space.sm : space.lg) }]}>
      {onBack && (
        <IconButton icon="back" label="Back" tone="ink" onPress={onBack} style={styles.back} />
      )}
      <View style={[styles.fill, !onBack && styles.tabTitle]}>
        {title !== undefined && (
          <Text variant={onBack ? 'title' : 'display'} heading={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

function Footer({ width, children }: Pick<Props, 'width' | 'children'>) {
  const styles = useStyles();
  const column = useColumnStyle(width);
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = space.md + (useKeyboardHeight() > 0 ? 0 : bottom);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={[column, styles.content]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  fill: { flex: 1 },
  scroller: { outlineOffset: -2 },
  content: { gap: space.md },
  underHeader: { paddingTop: space.md },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, paddingBottom: space.sm },
  back: { marginLeft: -space.md },
  tabTitle: { paddingLeft: space.xs },
  action: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    paddingTop: space.md,
  },
}));
