import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET, typeScale, type Space } from './tokens';

interface Props extends ViewProps {
  title?: string;
  subtitle?: string;
  /** Beside the title: a note, as a string, or a quiet button. */
  trailing?: ReactNode;
  /** Between its children. A card of list rows wants `none`. */
  gap?: Space;
}

export function Card({ title, subtitle, trailing, gap = 'md', style, children, ...rest }: Props) {
  const styles = useStyles();
  const rowsOnly = gap === 'none' && title === undefined;
  return (
    <View {...rest} style={[styles.card, rowsOnly && styles.rows, { gap: space[gap] }, style]}>
      {title !== undefined && (
        <View>
          <View style={styles.header}>
            <Text variant="heading" heading={2}>
              {title}
            </Text>
            {typeof trailing === 'string' ? (
              <Text variant="caption" tone="muted">
                {trailing}
              </Text>
            ) : (
              trailing && <View style={styles.trailing}>{trailing}</View>
            )}
          </View>
          {subtitle !== undefined && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

/** Names a group of cards. */
export function SectionLabel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Text variant="caption" tone="muted" heading={2} style={styles.section}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, padding: space.lg },
  rows: { paddingVertical: space.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  // A full-sized target overhangs the title's line rather than making it taller.
  trailing: {
    minHeight: TARGET,
    justifyContent: 'center',
    marginVertical: (typeScale.heading.lineHeight - TARGET) / 2,
  },
  section: {
    fontWeight: '600',
    textTransform: 'uppercase',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
}));
