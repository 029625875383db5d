import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { STAGE_GROUPS, stageName } from '../../domain/srs';
import { SUBJECT_KINDS } from '../../domain/subject';
import { stageItemsQuery } from '../../state/progress';
import { useQuery } from '../../state/useQuery';
import { useNavigator, useParams } from '../../study/routes';
import { CardRow } from '../../ui/CardRow';
import { Segmented } from '../../ui/Choice';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/format';
import { KIND_PLURALS } from '../../ui/kindNames';
import { Screen } from '../../ui/Screen';
import { SubjectRow } from '../../ui/SubjectRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useColumnStyle, useContentStyle } from '../../ui/useContentStyle';

const FIRST_ROWS = 14;
const KINDS = [
  { value: null, label: 'All' },
  ...SUBJECT_KINDS.map(kind => ({ value: kind, label: KIND_PLURALS[kind] })),
];

export function StageItemsScreen() {
  const navigator = useNavigator();
  const { group, kind: firstKind = null } = useParams('StageItems');
  const [kind, setKind] = useState(firstKind);
  // Thousands of items can be at a stage, so those in view are read, and shown, before the rest.
  const inView = useQuery(stageItemsQuery, group, kind, FIRST_ROWS);
  const rest = useQuery(stageItemsQuery, group, kind, ...(inView ? [] : [0]));
  const all = inView && rest;
  const items = all ?? inView;
  const column = useColumnStyle();
  const content = useContentStyle();
  const open = useCallback((id: number) => navigator.push('Item', { id }), [navigator]);
  const { name } = STAGE_GROUPS[group];

  return (
    <Screen
      title={name}
      onBack={navigator.goBack}
      action={
        all && (
          <Text tone="muted" maxFontSizeMultiplier={1.3} style={styles.count}>
            {formatCount(all.length, 'item')}
          </Text>
        )
      }
      scroll={false}
    >
      <View style={[column, styles.filter]}>
        <Segmented label="Type" options={KINDS} value={kind} onChange={setKind} />
      </View>
      {items ? (
        <FlatList
          data={items}
          keyExtractor={({ subject }) => String(subject.id)}
          renderItem={({ item: { subject, stage }, index }) => (
            <CardRow first={index === 0} last={index === items.length - 1}>
              <SubjectRow
                subject={subject}
                detail={`Level ${subject.level} · ${stageName(stage)}`}
                onPress={open}
              />
            </CardRow>
          )}
          initialNumToRender={FIRST_ROWS}
          windowSize={7}
          contentContainerStyle={content}
          ListEmptyComponent={
            <EmptyState
              icon="chart"
              title={`No ${kind ? KIND_PLURALS[kind].toLowerCase() : 'items'} at ${name}`}
              message="Items start at Apprentice after their lesson, and move up as you answer them correctly."
            />
          }
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { marginRight: space.sm },
  filter: { paddingBottom: space.sm },
});
