import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sum } from '../../domain/forecast/statistics';
import { deviceZone, noonOf } from '../../domain/forecast/zone';
import type { Activity } from '../../state/progress';
import { formatCount, formatMonth } from '../../ui/format';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { CORNER, heatmapPaths, PITCH } from './heatmapPaths';

const INK_SHARES = [0.08, 0.3, 0.5, 0.72, 1];
/** A month's name is about this many weeks wide. */
const NAME_WEEKS = 2;

export function Heatmap({ activity }: { activity: Activity }) {
  const { ink } = useTheme().colors;
  const weeks = useLayout().wide ? 26 : 20;
  const { firstDay, shown, paths } = heatmapPaths(activity, weeks);
  const monthOf = (week: number) => formatMonth(noonOf(firstDay + 7 * week, deviceZone));
  const months = Array.from({ length: weeks - NAME_WEEKS + 1 }, (_, week) => week).filter(
    week => monthOf(week) !== monthOf(week - 1),
  );
  const items = sum(shown, day => day.items);
  const summary = `${formatCount(items, 'review or lesson', 'reviews and lessons')} on ${formatCount(shown.length, 'day')} in ${weeks} weeks`;

  return (
    <Stack gap="xs">
      <View accessible role="img" aria-label={`Calendar of study: ${summary}`}>
        <View style={styles.months}>
          {months.map(week => (
            <Text
              key={week}
              variant="micro"
              tone="muted"
              allowFontScaling={false}
              style={[styles.month, { left: `${(100 * week) / weeks}%` }]}
            >
              {monthOf(week)}
            </Text>
          ))}
        </View>
        <View style={{ aspectRatio: weeks / 7 }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${weeks * PITCH} ${7 * PITCH}`}>
            {paths.map((path, shade) => (
              <Path
                key={shade}
                d={path}
                fill={ink}
                stroke={ink}
                strokeWidth={2 * CORNER}
                strokeLinejoin="round"
                opacity={INK_SHARES[shade]}
              />
            ))}
          </Svg>
        </View>
      </View>
      {shown.length > 0 && (
        <Text aria-hidden variant="caption" tone="muted">
          {summary}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  months: { height: 16 },
  month: { position: 'absolute' },
});
