import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { explainOutcome, type Outcome } from '../../domain/outbox/receipt';
import { percentCorrect } from '../../domain/session/session';
import { stageName } from '../../domain/srs';
import type { SubjectBrief } from '../../domain/subject';
import { briefsQuery } from '../../state/briefs';
import { outcomesQuery } from '../../state/summary';
import { useQuery } from '../../state/useQuery';
import { useNavigator, useParams } from '../../study/routes';
import { SyncBanners } from '../../study/sync/SyncBanners';
import { SegmentedBar } from '../../ui/Bars';
import { Button } from '../../ui/Button';
import { Card, SectionLabel } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount, formatNumber } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { SubjectRow } from '../../ui/SubjectRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useContentStyle } from '../../ui/useContentStyle';

type Line = { heading: string } | { subject: SubjectBrief; first: boolean; last: boolean };

export function SummaryScreen() {
  const navigator = useNavigator();
  const content = useContentStyle();
  const { finished, practice, ...answers } = useParams('Summary');
  const ids = useMemo(() => finished.map(item => item.subjectId), [finished]);
  const missedIds = useMemo(
    () => finished.filter(item => item.missed).map(item => item.subjectId),
    [finished],
  );
  const subjects = useQuery(briefsQuery, ids);
  const outcomes = useQuery(outcomesQuery, practice ? [] : ids);
  const lines = useMemo(() => toLines(subjects ?? [], new Set(missedIds)), [subjects, missedIds]);
  const openItem = useCallback((id: number) => navigator.push('Item', { id }), [navigator]);

  const footer = (
    <Row wrap>
      {missedIds.length > 0 && (
        <Button
          label={`Practise ${formatCount(missedIds.length, 'miss', 'misses')}`}
          variant="secondary"
          grow
          onPress={() =>
            navigator.push('Practice', {
              chosen: { title: 'This session’s misses', subjectIds: missedIds },
            })
          }
        />
      )}
      <Button
        label="Back to Dashboard"
        grow
        onPress={() => navigator.popTo('Tabs', { screen: 'Dashboard' })}
      />
    </Row>
  );

  return (
    <Screen
      title="Summary"
      subtitle={practice ? 'Practice: nothing was sent' : undefined}
      // Behind it lies Practice, still set up for another round.
      onBack={practice ? navigator.goBack : undefined}
      scroll={false}
      footer={footer}
    >
      <FlatList
        data={lines}
        extraData={outcomes}
        contentContainerStyle={content}
        keyExtractor={line => ('heading' in line ? line.heading : String(line.subject.id))}
        ListHeaderComponent={
          <Stack>
            {ids.length > 0 && <Score {...answers} items={ids.length} />}
            {!practice && <SyncBanners />}
          </Stack>
        }
        ListEmptyComponent={
          ids.length === 0 ? (
            <EmptyState
              icon="done"
              title="No items were finished"
              message="They are all still there for next time."
            />
          ) : undefined
        }
        renderItem={({ item: line }) =>
          'heading' in line ? (
            <View style={styles.heading}>
              <SectionLabel>{line.heading}</SectionLabel>
            </View>
          ) : (
            <CardRow first={line.first} last={line.last}>
              <SubjectRow
                subject={line.subject}
                onPress={openItem}
                {...(!practice && describe(outcomes?.get(line.subject.id)))}
              />
            </CardRow>
          )
        }
      />
    </Screen>
  );
}

function Score({ right, wrong, items }: { right: number; wrong: number; items: number }) {
  const { colors } = useTheme();
  return (
    <Card>
      <Row wrap align="baseline" justify="space-between">
        <Row wrap gap="xs" align="baseline" style={styles.score}>
          <Text variant="figure">{percentCorrect({ right, wrong })}%</Text>
          <Text variant="heading">of answers right</Text>
        </Row>
        <Text variant="caption" tone="muted">
          {formatCount(items, 'item')}
        </Text>
      </Row>
      <SegmentedBar
        label={`${right} right and ${wrong} wrong`}
        segments={[
          { value: right, color: colors.correct },
          { value: wrong, color: colors.wrong },
        ]}
      />
    </Card>
  );
}

function toLines(subjects: SubjectBrief[], missedIds: Set<number>): Line[] {
  const section = (title: string, listed: SubjectBrief[]): Line[] =>
    listed.length === 0
      ? []
      : [
          { heading: `${title} · ${formatNumber(listed.length)}` },
          ...listed.map((subject, index) => ({
            subject,
            first: index === 0,
            last: index === listed.length - 1,
          })),
        ];
  return [
    ...section(
      'Incorrect',
      subjects.filter(subject => missedIds.has(subject.id)),
    ),
    ...section(
      'Correct',
      subjects.filter(subject => !missedIds.has(subject.id)),
    ),
  ];
}

/** Stages come from the service alone. Undefined: not read yet. */
function describe(outcome: Outcome | null | undefined): { trailing: string; detail?: string } {
  if (!outcome) return { trailing: outcome === null ? 'Waiting to upload' : '' };
  const trailing = outcome.status === 'refused' ? 'Not counted' : stageName(outcome.stage ?? 0);
  return { trailing, detail: outcome.status === 'accepted' ? undefined : explainOutcome(outcome) };
}

const styles = StyleSheet.create({
  score: { flexShrink: 1 },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
});
