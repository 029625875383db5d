import { useCallback, type ReactNode } from 'react';
import { mentionsReading } from '../../domain/spoilers';
import type { Facet, SubjectBrief } from '../../domain/subject';
import type { Item } from '../../state/item';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useNavigator } from '../routes';
import { StrokeOrderCard } from '../strokes/StrokeOrderCard';
import { MeaningCard } from './MeaningCard';
import { ReadingCard } from './ReadingCard';
import { RelatedCard } from './RelatedCard';
import { SentencesCard } from './SentencesCard';

type CardName = 'strokes' | Facet | 'components' | 'sentences' | 'lookAlikes' | 'usedIn';

interface Options {
  /** Nothing leads away from a quiz: another page could give an answer away, or start a session. */
  inQuiz?: boolean;
  covered?: Facet;
  onUncover?: () => void;
}

export function useOpenItem() {
  const navigator = useNavigator();
  return useCallback((id: number) => navigator.push('Item', { id }), [navigator]);
}

/** The cards that teach an item, for a page to arrange. Those that do not apply draw nothing. */
export function useItemCards(item: Item, options: Options = {}): Record<CardName, ReactNode> {
  const { inQuiz = false, covered, onUncover } = options;
  const { subject } = item;
  const navigator = useNavigator();
  const openItem = useOpenItem();

  function related(title: string, subjects: SubjectBrief[]) {
    const namesReading =
      covered === 'reading' &&
      subjects.some(({ primaryMeaning }) => mentionsReading(primaryMeaning, subject));
    return (
      <RelatedCard
        title={title}
        subjects={subjects}
        covered={namesReading ? 'meaning' : covered}
        onOpen={inQuiz || covered ? undefined : openItem}
      />
    );
  }
  const cover = covered && <Cover facet={covered} onPress={onUncover} />;
  const write = () => navigator.push('Write', { id: subject.id });

  return {
    strokes: subject.type === 'kanji' && subject.characters !== null && (
      <StrokeOrderCard
        character={subject.characters}
        paths={item.strokes}
        onWrite={inQuiz || covered ? undefined : write}
      />
    ),
    meaning:
      covered === 'meaning' ? (
        cover
      ) : (
        <MeaningCard item={item} named={inQuiz} readingCovered={covered === 'reading'} />
      ),
    reading:
      subject.type !== 'radical' &&
      (covered === 'reading' ? (
        cover
      ) : (
        <ReadingCard item={item} meaningCovered={covered === 'meaning'} />
      )),
    components: related(subject.type === 'kanji' ? 'Radicals' : 'Kanji', item.components),
    sentences: <SentencesCard subject={subject} covered={covered} />,
    lookAlikes: related('Look-alikes', item.lookAlikes),
    usedIn: related('Found in', item.usedIn),
  };
}

function Cover({ facet, onPress }: { facet: Facet; onPress?: () => void }) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text tone="muted">Still to be asked</Text>
        <Button
          variant="secondary"
          icon="show"
          label={`Show ${facet}`}
          keepFocus
          onPress={onPress}
        />
      </Row>
    </Card>
  );
}
