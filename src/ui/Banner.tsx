import { useWindowDimensions, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { radius, space, TARGET } from './tokens';
import { useAlert } from './useAlert';

const LOOKS = {
  neutral: { icon: 'info', tone: 'muted' },
  warning: { icon: 'warning', tone: 'retry' },
  error: { icon: 'alert', tone: 'wrong' },
} as const;

/** With less room than this, the action drops to a line of its own. */
const MESSAGE_WIDTH = 190;

interface Props {
  message: string;
  /** A second line, such as what to do next. */
  detail?: string;
  /** An error is also read out as it appears. */
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  action?: Action;
  testID?: string;
}

export function Banner({ message, detail, variant = 'neutral', icon, action, testID }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const look = LOOKS[variant];
  const alert = useAlert(variant === 'error' ? message : null);
  const outline = variant !== 'neutral' && [styles.outlined, { borderColor: colors[look.tone] }];
  return (
    <View testID={testID} style={[styles.banner, outline]}>
      <View style={[styles.message, { flexBasis: MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon ?? look.icon} tone={look.tone} />
        <View {...alert} style={styles.words}>
          <Text variant="label" style={detail === undefined && styles.alone}>
            {message}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && <Button {...action} variant="quiet" tone="ink" style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  outlined: { borderWidth: 1, backgroundColor: colors.surface },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  alone: { fontWeight: '400' },
  action: { marginRight: -space.sm },
}));
