import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Pace, Stay } from '../../domain/forecast/pace';
import { DAY } from '../../domain/time';
import { Card } from '../../ui/Card';
import { formatCount, formatDuration, formatNumber } from '../../ui/format';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const HEIGHT = 72;
/** Fewer levels than this leave room at the right, rather than growing fat. */
const LEAST_SLOTS = 10;
/** Up to this many levels, each has its figures. */
const MOST_LABELLED = 14;
const NOTES = { finished: '', break: ', with a break', current: ' so far' };

export function PaceCard({ stays, typicalDays }: Pace) {
  const current = stays.find(stay => stay.kind === 'current');
  const notes = [
    current && `On level ${current.level} for ${formatDuration(current.days * DAY)}.`,
    typicalDays === null
      ? 'Your typical pace appears once you finish a level.'
      : 'The dashed line is your recent pace.',
    stays.some(stay => stay.kind === 'break') && 'Pale bars are long breaks, which it leaves out.',
  ];
  return (
    <Card
      title="Days on each level"
      trailing={typicalDays !== null && `Typically ${formatDays(typicalDays)}`}
    >
      {stays.some(stay => stay !== current) && <Chart stays={stays} typicalDays={typicalDays} />}
      <Text variant="caption" tone="muted">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

const formatDays = (days: number) => formatCount(days, 'day');

function Chart({ stays, typicalDays }: Pace) {
  const { colors } = useTheme();
  const slots = Math.max(LEAST_SLOTS, stays.length);
  // A break, finished or under way, is cut off at the top so that it does not flatten the rest.
  const finished = stays.filter(stay => stay.kind === 'finished').map(stay => stay.days);
  const top = 1.15 * Math.max(1, ...(finished.length > 0 ? finished : stays.map(s => s.days)));
  const heightOf = (days: number) => Math.max(2, HEIGHT * Math.min(1, days / top));
  const bars = (kind: Stay['kind']) =>
    stays
      .map((stay, at) =>
        stay.kind === kind ? `M${at} ${HEIGHT}v${-heightOf(stay.days)}h.8V${HEIGHT}z` : '',
      )
      .join('');
  const facts = stays.map(
    ({ level, days, kind }) => `Level ${level}: ${formatDays(days)}${NOTES[kind]}`,
  );
  const labelled = stays.length <= MOST_LABELLED;
  const labels = (textOf: (stay: Stay) => string | null, dropOf = (_: Stay) => 0) => (
    <View style={styles.labels}>
      {stays.map((stay, at) => {
        const text = textOf(stay);
        const left = `${(100 * (at + 0.4)) / slots}%` as const;
        return (
          text && (
            <Text
              key={at}
              variant="micro"
              tone="muted"
              allowFontScaling={false}
              style={[styles.label, { left, top: dropOf(stay) }]}
            >
              {text}
            </Text>
          )
        );
      })}
    </View>
  );

  return (
    <Stack accessible role="img" aria-label={facts.join('; ')} gap="xs">
      {labelled &&
        labels(
          ({ days }) => `${formatNumber(days)}d`,
          ({ days }) => HEIGHT - heightOf(Math.max(days, typicalDays ?? 0)),
        )}
      <View>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${slots} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={bars('finished')} fill={colors.ink} />
          <Path d={bars('current')} fill={colors.outline} />
          <Path d={bars('break')} fill={colors.line} />
          {typicalDays !== null && (
            <Path
              d={`M0 ${HEIGHT - heightOf(typicalDays)}H${slots}`}
              stroke={colors.outline}
              strokeDasharray={[slots / 80, slots / 80]}
            />
          )}
        </Svg>
      </View>
      {labels(({ level }) => (labelled || level === 1 || level % 5 === 0 ? String(level) : null))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  labels: { height: 14 },
  label: { position: 'absolute', width: 32, marginLeft: -16, fontSize: 10, textAlign: 'center' },
});
