import { memo, useMemo } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SubjectBrief } from '../../domain/subject';
import type { WaitingLessons } from '../../state/lessons';
import { Card, SectionLabel } from '../../ui/Card';
import { KIND_PLURALS } from '../../ui/kindNames';
import { SubjectChip } from '../../ui/SubjectChip';
import { GLYPH_SIZE } from '../../ui/SubjectTile';
import { makeStyles } from '../../ui/theme';
import { CONTENT_WIDTH, radius, space } from '../../ui/tokens';
import { useContentStyle } from '../../ui/useContentStyle';
import { pickerRows, type Group, type PickerRow } from './pickerRows';
import { HOLDING_NOTE, QuickPicks } from './QuickPicks';
import type { Ticks } from './useTicks';

// A row wraps if these fall short, even by a fraction of a point, so they are a little generous.
const CHIP_FRAME = 53;
const NOTE_WIDTH = 60;
const ROW_HEIGHT = 56;
/** The title bar and the footer, which leave the rest to the rows. */
const BARS_HEIGHT = 220;

export function LessonList({ waiting, ticks }: { waiting: WaitingLessons; ticks: Ticks }) {
  const { lessons, holdingIds } = waiting;
  const content = useContentStyle('wide');
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const room = Math.min(width - left - right, CONTENT_WIDTH.wide) - 4 * space.lg;
  const holding = useMemo(() => new Set(holdingIds), [holdingIds]);
  const rows = useMemo(
    () =>
      pickerRows(lessons, {
        width: room,
        gap: space.sm,
        chipWidth: ({ id, characters }) =>
          CHIP_FRAME +
          fontScale * ((characters?.length ?? 1) * GLYPH_SIZE + (holding.has(id) ? NOTE_WIDTH : 0)),
      }),
    [lessons, room, fontScale, holding],
  );

  function draw(row: PickerRow) {
    switch (row.is) {
      case 'level':
        return <LevelLabel level={row.level} />;
      case 'title':
        return <GroupTitle group={row.group} ticks={ticks} />;
      case 'chips':
        return (
          <Chips
            subjects={row.subjects}
            last={row.last}
            ticks={row.subjects.map(({ id }) => Number(ticks.ticked.has(id))).join('')}
            holding={holding}
            onToggle={ticks.toggle}
          />
        );
    }
  }

  return (
    <FlatList
      data={rows}
      extraData={ticks.ticked}
      renderItem={({ item }) => draw(item)}
      ListHeaderComponent={<QuickPicks waiting={waiting} ticks={ticks} />}
      initialNumToRender={Math.max(4, Math.floor((height - BARS_HEIGHT) / ROW_HEIGHT))}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={content}
    />
  );
}

function LevelLabel({ level }: { level: number }) {
  return (
    <View style={useStyles().level}>
      <SectionLabel>{`Level ${level}`}</SectionLabel>
    </View>
  );
}

function GroupTitle({ group: { kind, level, ids }, ticks }: { group: Group; ticks: Ticks }) {
  const label = ids.every(id => ticks.ticked.has(id)) ? 'Select none' : 'Select all';
  return (
    <Card
      title={KIND_PLURALS[kind]}
      style={useStyles().title}
      action={{
        label,
        'aria-label': `${label}: level ${level} ${KIND_PLURALS[kind].toLowerCase()}`,
        tone: kind,
        onPress: () => ticks.toggleAll(ids),
      }}
    />
  );
}

interface ChipsProps {
  subjects: SubjectBrief[];
  last: boolean;
  /** A 0 or 1 for each chip: as a string, it lets every row but the one that changed stay as it is. */
  ticks: string;
  holding: ReadonlySet<number>;
  onToggle: (id: number) => void;
}

const Chips = memo(function Chips({ subjects, last, ticks, holding, onToggle }: ChipsProps) {
  const styles = useStyles();
  return (
    <View style={[styles.chips, last && styles.last]}>
      {subjects.map((subject, index) => (
        <SubjectChip
          key={subject.id}
          subject={subject}
          selected={ticks[index] === '1'}
          note={holding.has(subject.id) ? HOLDING_NOTE : undefined}
          onToggle={onToggle}
        />
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  level: { marginBottom: space.sm },
  title: { paddingBottom: space.md, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: colors.surface,
  },
  last: {
    marginBottom: space.md,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
