import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { parseMarkup, type Highlight } from '../domain/markup';
import { Span, Text } from './Text';
import type { TextVariant, Tone } from './tokens';

const TONES: Record<Highlight, Tone> = {
  radical: 'radical',
  kanji: 'kanji',
  vocabulary: 'vocabulary',
  meaning: 'ink',
  reading: 'ink',
};

interface Props {
  source: string;
  variant?: TextVariant;
  tone?: Tone;
}

/** A mnemonic or hint, with the course's tags shown as styles. */
export const Markup = memo(function Markup({ source, variant, tone }: Props) {
  return (
    <Text variant={variant} tone={tone}>
      {parseMarkup(source).map(({ text, highlight, emphasis }, index) => (
        <Span
          key={index}
          tone={highlight ? TONES[highlight] : undefined}
          bold={highlight !== null}
          style={emphasis && styles.emphasis}
        >
          {text}
        </Span>
      ))}
    </Text>
  );
});

const styles = StyleSheet.create({ emphasis: { fontStyle: 'italic' } });
