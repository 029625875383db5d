import { View } from 'react-native';
import { formatNumber } from './format';
import { Text } from './Text';
import { makeStyles } from './theme';
import { space } from './tokens';

/** About how many digits fit side by side across a small phone. */
const DIGITS_ACROSS = 50;
const MOST_TICKS = 5;
const VALUE_ROOM = 16;

interface Bar {
  label: string;
  value: number;
  color?: string;
}

interface Props {
  /** What is counted. Screen readers hear it, and then each bar that is not empty. */
  label: string;
  bars: readonly Bar[];
  /** Of the tallest bar. */
  height?: number;
}

export function BarChart({ label, bars, height = 52 }: Props) {
  const styles = useStyles();
  const most = Math.max(1, ...bars.map(bar => bar.value));
  const labelEach = bars.length <= 7;
  return (
    <View accessible role="img" aria-label={describe(label, bars)} style={styles.chart}>
      <View style={[styles.bars, { height: height + VALUE_ROOM }]}>
        {bars.map(({ value, color }, index) => (
          <View key={index} style={styles.slot}>
            {hasRoomForValue(bars, index) && (
              <Text variant="micro" tone="muted" allowFontScaling={false} style={styles.value}>
                {formatNumber(value)}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                value > 0 ? { height: Math.max(4, (height * value) / most) } : styles.empty,
                color !== undefined && { backgroundColor: color },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {(labelEach ? bars : ticksOf(bars)).map((bar, index) => (
          <Text
            key={index}
            variant="micro"
            tone="muted"
            maxFontSizeMultiplier={1.4}
            style={labelEach && styles.underBar}
          >
            {bar.label}
          </Text>
        ))}
      </View>
    </View>
  );
}

function describe(label: string, bars: readonly Bar[]): string {
  const facts = bars
    .filter(bar => bar.value > 0)
    .map(bar => `${bar.label}: ${formatNumber(bar.value)}`);
  return `${label}. ${facts.join('; ') || 'None'}.`;
}

function ticksOf(bars: readonly Bar[]): Bar[] {
  const spacing = (bars.length - 1) / (MOST_TICKS - 1);
  return Array.from({ length: MOST_TICKS }, (_, tick) => bars[Math.round(tick * spacing)]).filter(
    bar => bar !== undefined,
  );
}

// A figure wider than its bar is shown only above the tallest of the bars that it overhangs.
function hasRoomForValue(bars: readonly Bar[], index: number): boolean {
  const value = bars[index]?.value ?? 0;
  const reach = Math.ceil((formatNumber(value).length * bars.length) / DIGITS_ACROSS) - 1;
  const before = bars.slice(Math.max(0, index - reach), index);
  const after = bars.slice(index + 1, index + 1 + reach);
  return (
    value > 0 && before.every(bar => bar.value < value) && after.every(bar => bar.value <= value)
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { gap: space.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  slot: { flex: 1, alignItems: 'center' },
  bar: { width: '80%', maxWidth: 40, borderRadius: 3, backgroundColor: colors.ink },
  empty: { height: 2, backgroundColor: colors.line },
  value: { width: 40, fontSize: 10, textAlign: 'center', marginBottom: 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  underBar: { flex: 1, textAlign: 'center' },
}));
