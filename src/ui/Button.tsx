import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { radius, space, type Tone } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'onInk',
  secondary: 'ink',
  quiet: 'muted',
  destructive: 'wrong',
} as const satisfies Record<string, Tone>;

export type ButtonVariant = keyof typeof TONES;

/** A button that a banner, dialog or empty state draws for its caller. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces the variant's text colour. */
  tone?: Tone;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
  /** For a button in a bar that has no room to wrap. */
  maxFontSizeMultiplier?: number;
}

export function Button({ maxFontSizeMultiplier, ...props }: Props) {
  const { label, variant = 'primary', icon, tone = TONES[variant], busy, grow, ...rest } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      {...busyProps(busy)}
      style={[styles.button, styles[variant], grow && styles.grow, rest.style]}
    >
      <Mark icon={icon} tone={tone} size={18} busy={busy} />
      <Text
        variant="label"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The label is read out, not shown. */
export function IconButton(props: Props & { icon: IconName }) {
  const { label, variant = 'quiet', icon, tone = TONES[variant], busy, grow, ...rest } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      {...busyProps(busy)}
      style={[styles.button, styles[variant], styles.square, grow && styles.grow, rest.style]}
    >
      <Mark icon={icon} tone={tone} size={variant === 'quiet' ? 22 : 20} busy={busy} />
    </Touchable>
  );
}

// Not `disabled`, which would drop the keyboard's focus in a browser.
function busyProps(busy?: boolean) {
  return busy ? { 'aria-busy': true, onPress: undefined } : undefined;
}

function Mark(props: { icon?: IconName; tone: Tone; size: number; busy?: boolean }) {
  const { icon, tone, size, busy } = props;
  const { colors } = useTheme();
  if (busy) return <ActivityIndicator aria-hidden color={colors[tone]} />;
  return icon ? <Icon name={icon} tone={tone} size={size} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.ink },
  secondary: { backgroundColor: colors.raised },
  quiet: { paddingHorizontal: space.sm },
  destructive: { backgroundColor: colors.raised },
  square: { paddingHorizontal: 0, paddingVertical: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
}));
