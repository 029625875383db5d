import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { itemQuery } from '../../state/item';
import { useQuery } from '../../state/useQuery';
import { Unavailable } from '../../study/item/Unavailable';
import { useNavigator, useParams } from '../../study/routes';
import { Writing } from '../../study/writing/Writing';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useContentStyle } from '../../ui/useContentStyle';

/** The title and the kanji's name above the pad, and its buttons below. */
const AROUND_THE_PAD = 208;

export function WriteScreen() {
  const navigator = useNavigator();
  const content = useContentStyle();
  const item = useQuery(itemQuery, useParams('Write').id);
  const [drawing, setDrawing] = useState(false);
  return (
    <Screen title="Write it" onBack={navigator.goBack} scroll={false}>
      <ScrollView
        scrollEnabled={!drawing}
        alwaysBounceVertical={false}
        contentContainerStyle={[content, styles.content]}
      >
        {/* The kanji itself is not shown, or it could never be written from memory. */}
        {item && (
          <View>
            <Text variant="display" align="center">
              {item.subject.primaryMeaning}
            </Text>
            <Text tone="muted" align="center">
              {item.subject.primaryReading}
            </Text>
          </View>
        )}
        {item === null ? (
          <Unavailable />
        ) : (
          <Writing paths={item?.strokes} reserved={AROUND_THE_PAD} onDrawing={setDrawing} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
