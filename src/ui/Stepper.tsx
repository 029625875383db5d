import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { announce } from './announce';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';

/** A range of more steps than this can also be typed. */
const LONG_RANGE = 12;

interface Props {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** How a value is shown, such as "All" for 0. */
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper(props: Props) {
  const { label, detail, value, min, max, step = 1, format = String, onChange } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [draft, setDraft] = useState<string | null>(null);
  const clamp = (next: number) => Math.min(max, Math.max(min, next));

  function move(by: number) {
    // Rounded, since tenths do not add exactly.
    const next = clamp(Number((value + by).toFixed(4)));
    setDraft(null);
    onChange(next);
    announce(`${label}: ${format(next)}`);
  }
  function type(text: string) {
    setDraft(text);
    const typed = Number.parseInt(text.normalize('NFKC'), 10);
    if (!Number.isNaN(typed)) onChange(clamp(typed));
  }

  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <View style={[styles.words, { flexBasis: 100 * fontScale }]}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Row gap="xs">
        <IconButton
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          variant="secondary"
          disabled={value <= min}
          onPress={() => move(-step)}
        />
        {Number.isInteger(step) && (max - min) / step > LONG_RANGE ? (
          <TextInput
            aria-label={label}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={draft ?? format(value)}
            onChangeText={type}
            onBlur={() => setDraft(null)}
            style={[styles.value, styles.typed, { width: VALUE_WIDTH * fontScale }]}
          />
        ) : (
          <Text style={styles.value}>{format(value)}</Text>
        )}
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          variant="secondary"
          disabled={value >= max}
          onPress={() => move(step)}
        />
      </Row>
    </Row>
  );
}

const VALUE_WIDTH = 52;

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
  value: {
    minWidth: VALUE_WIDTH,
    fontSize: 16,
    fontWeight: '700',
    textAlign: 'center',
    color: colors.ink,
  },
  typed: { minHeight: TARGET, padding: 0, borderRadius: radius.control },
}));
