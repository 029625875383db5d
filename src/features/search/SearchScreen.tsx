import { useCallback, useRef, useState } from 'react';
import { FlatList, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { LONGEST_QUERY, MOST_RESULTS } from '../../domain/search/search';
import { LAST_LEVEL, type SubjectBrief } from '../../domain/subject';
import { itemRecordQuery } from '../../state/item';
import { searchQuery } from '../../state/search';
import { useLearner } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { ItemDetail } from '../../study/item/ItemDetail';
import { ItemHeader } from '../../study/item/ItemHeader';
import { useNavigator } from '../../study/routes';
import { browserProps } from '../../ui/browserProps';
import { IconButton } from '../../ui/Button';
import { CardRow } from '../../ui/CardRow';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SubjectRow } from '../../ui/SubjectRow';
import { Text } from '../../ui/Text';
import { TextField, type TextFieldHandle } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { useColumnStyle } from '../../ui/useContentStyle';
import { useLayout } from '../../ui/useLayout';

export function SearchScreen() {
  const navigator = useNavigator();
  const { wide } = useLayout();
  const column = useColumnStyle('wide');
  const field = useRef<TextFieldHandle>(null);
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<number | null>(null);

  // The last results stay up until the next are in, so that the list never blinks.
  const found = useQuery(searchQuery, query);
  const [shown, setShown] = useState({ query, results: [] as SubjectBrief[] });
  if (found && found !== shown.results) setShown({ query, results: found });
  const { results } = shown;

  const open = useCallback(
    (id: number) => (wide ? setChosenId(id) : navigator.push('Item', { id })),
    [wide, navigator],
  );

  function clear() {
    setQuery('');
    field.current?.focus();
  }

  return (
    <Screen title="Search" width="wide" scroll={false}>
      <View style={[column, styles.panes]}>
        <View style={styles.pane}>
          <TextField
            ref={field}
            label="Search"
            hideLabel
            icon="search"
            placeholder="Characters, meaning or reading"
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => wide && setChosenId(results[0]?.id ?? null)}
            returnKeyType="search"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            trailing={query ? <IconButton icon="close" label="Clear" onPress={clear} /> : null}
          />
          <FlatList
            // A new list starts at its best match, and draws the rows in view before the rest.
            key={shown.query}
            data={results}
            extraData={chosenId}
            keyExtractor={subject => String(subject.id)}
            initialNumToRender={12}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
            contentContainerStyle={styles.list}
            renderItem={({ item, index }) => (
              <CardRow first={index === 0} last={index === results.length - 1}>
                <SubjectRow
                  subject={item}
                  detail={`Level ${item.level}`}
                  current={wide && item.id === chosenId}
                  onPress={open}
                />
              </CardRow>
            )}
            ListEmptyComponent={<NoResults query={shown.query} />}
            ListFooterComponent={results.length === MOST_RESULTS ? MORE : undefined}
          />
        </View>
        {wide && (
          <ScrollView
            key={chosenId}
            {...browserProps({ tabIndex: 0 })}
            style={styles.pane}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.details}
          >
            {chosenId === null ? (
              results.length > 0 && (
                <EmptyState icon="book" title="Choose an item" message="Its details appear here." />
              )
            ) : (
              <ChosenItem id={chosenId} />
            )}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

function ChosenItem({ id }: { id: number }) {
  const record = useQuery(itemRecordQuery, id);
  return (
    <>
      <ItemHeader record={record} />
      <ItemDetail record={record} />
    </>
  );
}

function NoResults({ query }: { query: string }) {
  const learner = useLearner();
  if (!query.trim()) {
    return (
      <EmptyState
        icon="search"
        title="Find any item"
        message="Try 森, forest, もり or mori. Your own synonyms work too."
      />
    );
  }
  const advice =
    query.length > LONGEST_QUERY
      ? `That is longer than any item. Try ${LONGEST_QUERY} characters or fewer.`
      : learner && learner.maxLevelGranted < LAST_LEVEL
        ? `Your subscription covers levels 1 to ${learner.maxLevelGranted}, so only those are searched.`
        : 'Try another spelling, or fewer words.';
  return <EmptyState icon="search" title="Nothing found" message={advice} />;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg, paddingTop: space.xs },
  pane: { flex: 1, outlineOffset: -2 },
  list: { flexGrow: 1, paddingVertical: space.md },
  details: { flexGrow: 1, gap: space.md, paddingBottom: space.lg },
  more: { paddingTop: space.md },
});

const MORE = (
  <Text variant="caption" tone="muted" align="center" style={styles.more}>
    These are the best {MOST_RESULTS}. Type more to narrow them down.
  </Text>
);
