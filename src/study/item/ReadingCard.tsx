import { StyleSheet, View } from 'react-native';
import { distinctReadings } from '../../domain/recordings';
import type { Reading, ReadingType } from '../../domain/subject';
import type { Item } from '../../state/item';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Span, Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { Jottings } from './Jottings';
import { Mnemonic } from './Mnemonic';
import { WordReading } from './WordReading';

const TYPE_NAMES: Record<ReadingType, string> = {
  onyomi: 'On’yomi',
  kunyomi: 'Kun’yomi',
  nanori: 'Nanori',
};

export function ReadingCard({ item, meaningCovered }: { item: Item; meaningCovered: boolean }) {
  const { subject, jottings } = item;
  if (subject.type === 'kana_vocabulary') {
    return (
      <Card title="Pronunciation">
        <WordReading subject={subject} reading={subject.characters ?? ''} />
      </Card>
    );
  }
  const readings = [...subject.readings].sort((a, b) => Number(b.primary) - Number(a.primary));
  return (
    <Card title="Reading">
      {subject.type === 'kanji' ? (
        <KanjiReadings readings={readings} />
      ) : (
        distinctReadings(readings.filter(({ accepted }) => accepted).map(({ text }) => text)).map(
          text => <WordReading key={text} subject={subject} reading={text} />,
        )
      )}
      {/* A reading's story exists to tie the sound to the meaning, in words that no test can catch. */}
      {meaningCovered ? (
        <Text tone="muted">The mnemonic would give the meaning away.</Text>
      ) : (
        <>
          <Mnemonic story={subject.readingMnemonic} hint={subject.readingHint} />
          <Jottings subject={subject} facet="reading" note={jottings.readingNote} />
        </>
      )}
    </Card>
  );
}

function KanjiReadings({ readings }: { readings: Reading[] }) {
  const types = [...new Set(readings.map(({ type }) => type))];
  return (
    <Row wrap align="flex-start" gap="xl" style={styles.groups}>
      {types.map(type => {
        const group = readings.filter(reading => reading.type === type);
        const asked = types.length > 1 && group.some(({ accepted }) => accepted);
        return (
          <View key={type} style={styles.group}>
            <Text variant="caption" tone="muted">
              {type ? TYPE_NAMES[type] : 'Other'}
              {asked && ' · asked'}
            </Text>
            <Text japanese variant="large" tone="muted">
              {group.map(({ text, accepted }, index) => (
                <Span key={text} japanese tone={accepted ? 'ink' : 'muted'}>
                  {index > 0 ? `、${text}` : text}
                </Span>
              ))}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ groups: { rowGap: space.sm }, group: { maxWidth: '100%' } });
