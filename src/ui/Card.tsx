import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET, typeScale, type Space, type Tone } from './tokens';

interface Props extends ViewProps {
  title?: string;
  subtitle?: string;
  /** Beside the title: a string is shown as a muted note. */
  trailing?: ReactNode;
  /** A quiet button beside the title. */
  action?: Action & { tone?: Tone; 'aria-label'?: string };
  /** Between its children. A card of list rows wants `none`. */
  gap?: Space;
}

export function Card(props: Props) {
  const { title, subtitle, trailing, action, gap = 'md', style, children, ...rest } = props;
  const styles = useStyles();
  const rowsOnly = gap === 'none' && title === undefined;
  return (
    <View {...rest} style={[styles.card, rowsOnly && styles.rows, { gap: space[gap] }, style]}>
      {title !== undefined && (
        <View style={gap === 'none' && styles.aboveRows}>
          <View style={styles.header}>
            <Text variant="heading" heading={2} style={styles.title}>
              {title}
            </Text>
            {typeof trailing === 'string' ? (
              <Text variant="caption" tone="muted">
                {trailing}
              </Text>
            ) : (
              trailing
            )}
            {action && <Button variant="quiet" tone="ink" {...action} style={styles.action} />}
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
  aboveRows: { marginBottom: space.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  // A long title wraps beside its note, unless the note needs most of the line.
  title: { flexGrow: 1, flexBasis: '45%' },
  // A full-sized target overhangs the title's line rather than making it taller.
  action: {
    marginHorizontal: -space.sm,
    marginVertical: (typeScale.heading.lineHeight - TARGET) / 2,
  },
  section: {
    fontWeight: '600',
    textTransform: 'uppercase',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
}));
