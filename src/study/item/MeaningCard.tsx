import { View } from 'react-native';
import { mentionsReading } from '../../domain/spoilers';
import type { Item } from '../../state/item';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Jottings } from './Jottings';
import { Mnemonic } from './Mnemonic';

interface Props {
  item: Item;
  /** Leads with the meaning itself, where no header shows it. */
  named: boolean;
  readingCovered: boolean;
}

export function MeaningCard({ item: { subject, jottings }, named, readingCovered }: Props) {
  const safe = (text: string) => !readingCovered || !mentionsReading(text, subject);
  const ifSafe = (text: string | null) => (text !== null && safe(text) ? text : null);
  const alternatives = subject.meanings
    .filter(({ text, accepted }) => accepted && text !== subject.primaryMeaning && safe(text))
    .map(({ text }) => text);
  const story = ifSafe(subject.meaningMnemonic);
  return (
    <Card title="Meaning" trailing={subject.partsOfSpeech.join(', ') || undefined}>
      {(named || alternatives.length > 0) && (
        <View>
          {named && <Text variant="title">{subject.primaryMeaning}</Text>}
          {alternatives.length > 0 && <Text tone="muted">Also: {alternatives.join(', ')}</Text>}
        </View>
      )}
      {story === null && <Text tone="muted">The mnemonic would give the reading away.</Text>}
      <Mnemonic story={story} hint={ifSafe(subject.meaningHint)} />
      <Jottings
        subject={subject}
        facet="meaning"
        note={ifSafe(jottings.meaningNote)}
        synonyms={jottings.synonyms.filter(safe)}
      />
    </Card>
  );
}
