import { View } from 'react-native';
import type { SubjectKind } from '../domain/subject';
import { makeStyles, useTheme } from './theme';
import { radius, space } from './tokens';

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  kind?: SubjectKind;
  /** The thin white bar on a subject's fill. */
  onFill?: boolean;
}

export function ProgressBar({ label, value, kind, onFill }: ProgressProps) {
  const styles = useStyles();
  const { colors, fills } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  const backgroundColor = onFill ? colors.onFill : kind ? fills[kind] : colors.ink;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, onFill && styles.trackOnFill]}
    >
      <View style={[styles.part, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

interface SegmentedProps {
  /** The same facts in words. */
  label: string;
  segments: readonly { value: number; color: string }[];
}

/** Shares of a whole, such as the due reviews by kind. */
export function SegmentedBar({ label, segments }: SegmentedProps) {
  const styles = useStyles();
  const shown = segments.filter(({ value }) => value > 0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={shown.length > 0 ? styles.segments : styles.track}
    >
      {shown.map(({ value, color }, index) => (
        <View key={index} style={[styles.segment, { flexGrow: value, backgroundColor: color }]} />
      ))}
    </View>
  );
}

interface TallyProps {
  /** The same facts in words. */
  label: string;
  value: number;
  total: number;
  /** A gap follows this many cells. */
  goal?: number;
  kind: SubjectKind;
}

/** A cell for each item, such as a level's kanji. */
export function TallyBar({ label, value, total, goal = total, kind }: TallyProps) {
  const styles = useStyles();
  const filled = { backgroundColor: useTheme().fills[kind] };
  return (
    <View accessible role="img" aria-label={label} style={[styles.segments, styles.tally]}>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, index < value && filled, index === goal && styles.pastGoal]}
        />
      ))}
    </View>
  );
}

const HEIGHT = 6;

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  trackOnFill: { height: 3, backgroundColor: `${colors.onFill}4D` },
  part: { height: '100%', borderRadius: radius.pill },
  segments: { flexDirection: 'row', gap: 2, height: HEIGHT },
  segment: { flexBasis: HEIGHT, borderRadius: radius.pill },
  tally: { height: 12 },
  cell: { flex: 1, borderRadius: 3, backgroundColor: colors.line },
  pastGoal: { marginLeft: space.sm - 2 },
}));
