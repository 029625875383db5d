import { memo, type ReactNode } from 'react';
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

export const Button = memo(function Button({ maxFontSizeMultiplier, ...props }: Props) {
  const { label, variant = 'primary', tone = TONES[variant] } = props;
  return (
    <Frame {...props} variant={variant} tone={tone} iconSize={18}>
      <Text
        variant="label"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </Frame>
  );
});

/** The label is read out, not shown. */
export const IconButton = memo(function IconButton(props: Props & { icon: IconName }) {
  const { variant = 'quiet', tone = TONES[variant], style } = props;
  const styles = useStyles();
  const iconSize = variant === 'quiet' ? 22 : 20;
  return <Frame {...props} {...{ variant, tone, iconSize }} style={[styles.square, style]} />;
});

interface FrameProps extends Props {
  variant: ButtonVariant;
  tone: Tone;
  iconSize: number;
  children?: ReactNode;
}

function Frame({
  label,
  variant,
  icon,
  tone,
  iconSize,
  busy,
  grow,
  children,
  ...rest
}: FrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      // Not `disabled`, which would drop the keyboard's focus in a browser.
      {...(busy && { 'aria-busy': true, onPress: undefined })}
      style={[styles.button, styles[variant], grow && styles.grow, rest.style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={iconSize} />
      )}
      {children}
    </Touchable>
  );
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
