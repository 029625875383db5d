import { StyleSheet } from 'react-native';
import { formatNumber, plural } from '../../ui/format';
import { Span, Text } from '../../ui/Text';
import { typeScale } from '../../ui/tokens';

interface Props {
  count: number;
  noun: string;
  variant: 'figure' | 'title';
}

/** "64 reviews", with the number large. It is one run of text, so that it is read out as one. */
export function Count({ count, noun, variant }: Props) {
  return (
    <Text variant={variant} heading={2}>
      {formatNumber(count)}
      <Span style={styles.noun}> {plural(count, noun)}</Span>
    </Text>
  );
}

const styles = StyleSheet.create({
  noun: { fontSize: typeScale.heading.fontSize, letterSpacing: 0 },
});
