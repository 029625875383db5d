import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { itemQuery } from '../../state/item';
import { useQuery } from '../../state/useQuery';
import { Unavailable } from '../../study/item/Unavailable';
import { useNavigator, useParams } from '../../study/routes';
import { useSheet } from '../../study/writing/useSheet';
import { Writing } from '../../study/writing/Writing';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useContentStyle } from '../../ui/useContentStyle';
import { useLayout } from '../../ui/useLayout';

/** The title and the kanji's name above the pad, and its buttons below. */
const AROUND_THE_PAD = 208;
/** On a phone on its side, the name goes beside the pad and takes this share of the width. */
const BESIDE = { belowHeight: 480, share: 0.3, aroundThePad: 136 };

export function WriteScreen() {
  const navigator = useNavigator();
  const content = useContentStyle();
  const item = useQuery(itemQuery, useParams('Write').id);
  const [drawing, setDrawing] = useState(false);
  const held = useSheet(true);
  const { width, height } = useLayout();
  const beside = height < BESIDE.belowHeight && width > height;
  return (
    <Screen title="Write it" onBack={navigator.goBack} scroll={false}>
      <ScrollView
        scrollEnabled={!drawing}
        alwaysBounceVertical={false}
        contentContainerStyle={[content, styles.content, beside && styles.row]}
      >
        {/* The kanji itself is not shown, or it could never be written from memory. */}
        {item && (
          <View style={beside && styles.name}>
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
          <View style={beside && styles.desk}>
            <Writing
              {...held}
              paths={item?.strokes}
              width={beside ? width * (1 - BESIDE.share) : width}
              reserved={beside ? BESIDE.aroundThePad : AROUND_THE_PAD}
              onDrawing={setDrawing}
            />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: BESIDE.share },
  desk: { flex: 1 - BESIDE.share },
});
