import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { browserProps } from './browserProps';
import { JAPANESE_FONT, JAPANESE_PROPS, splitJapanese } from './japanese';
import { makeStyles } from './theme';
import { typeScale, type TextVariant, type Tone } from './tokens';

interface SpanProps extends TextProps {
  tone?: Tone;
  bold?: boolean;
  /** All of it is Japanese. In mixed text the Japanese runs are found without this. */
  japanese?: boolean;
}

interface Props extends SpanProps {
  variant?: TextVariant;
  align?: 'center' | 'right';
  /** Makes it a heading for screen readers: 1 names the screen, and 2 a part of it. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'ink', align, heading, style, ...rest }: Props) {
  return (
    <Span
      maxFontSizeMultiplier={variant === 'figure' ? 1.3 : undefined}
      {...(heading && { role: 'heading', ...browserProps({ 'aria-level': heading }) })}
      {...rest}
      tone={tone}
      style={[styles.text, variants[variant], align && styles[align], style]}
    />
  );
}

/** A run inside a `Text`, which keeps whatever it does not set. */
export function Span({ tone, bold, japanese, style, children, ...rest }: SpanProps) {
  const tones = useTones();
  return (
    <NativeText
      {...(japanese && JAPANESE_PROPS)}
      {...rest}
      style={[tone && tones[tone], style, bold && styles.bold, japanese && styles.japanese]}
    >
      {japanese ? children : Children.map(children, withJapaneseFont)}
    </NativeText>
  );
}

function withJapaneseFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;
  const runs = splitJapanese(child);
  if (runs.length === 1) return child;
  return runs.map((run, index) =>
    index % 2 === 0 ? (
      run || null
    ) : (
      <NativeText key={index} {...JAPANESE_PROPS} style={styles.japanese}>
        {run}
      </NativeText>
    ),
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  // In a row, text wraps rather than pushing its neighbours off the screen.
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  bold: { fontWeight: '700' },
  japanese: JAPANESE_FONT,
});

const useTones = makeStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
