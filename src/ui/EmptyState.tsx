import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { radius, space } from './tokens';
import { useAlert } from './useAlert';

interface Props {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  action?: Action;
}

export function EmptyState({ title, message, icon, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={24} tone="muted" />
        </View>
      )}
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

export function ErrorState(props: Props) {
  const styles = useStyles();
  return (
    <View {...useAlert(props.title)} style={styles.grow}>
      <EmptyState icon="alert" {...props} />
    </View>
  );
}

/** Most waits are shorter. A spinner would only flash, and its frames would hold up the content. */
const SPINNER_AFTER_MS = 300;

/** The label is shown if given. */
export function LoadingState({ label }: { label?: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [slow, setSlow] = useState(label !== undefined);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.state}>
      {slow && <ActivityIndicator aria-label={label ?? 'Loading'} color={colors.muted} />}
      {label !== undefined && (
        <Text aria-hidden tone="muted" align="center">
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grow: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  badge: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.raised },
  words: { width: '100%', maxWidth: 360 },
}));
