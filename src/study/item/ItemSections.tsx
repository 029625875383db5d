import { useState } from 'react';
import { facetsOf, type Facet } from '../../domain/subject';
import { itemQuery, type Item } from '../../state/item';
import { useQuery } from '../../state/useQuery';
import { LoadingState } from '../../ui/EmptyState';
import { Columns, Stack } from '../../ui/Stack';
import { Unavailable } from './Unavailable';
import { useItemCards } from './useItemCards';

interface Props {
  subjectId: number;
  /** The half that is yet to be answered. Nothing gives it away until the learner asks. */
  covered?: Facet;
  inQuiz?: boolean;
  /** In a quiz, the half whose card leads. Without it, that is the one that is not covered. */
  first?: Facet;
}

/** The cards of a lesson page and of a quiz's details. Its parent scrolls. */
export function ItemSections(props: Props) {
  const item = useQuery(itemQuery, props.subjectId);
  if (item === undefined) return <LoadingState />;
  if (item === null) return <Unavailable />;
  return props.inQuiz || props.covered ? (
    <QuizSections key={props.subjectId} item={item} {...props} />
  ) : (
    <LessonSections key={props.subjectId} item={item} />
  );
}

/** In the order of teaching: the parts, then the stories that are built on them. */
export function LessonSections({ item }: { item: Item }) {
  const cards = useItemCards(item);
  return (
    <Columns
      left={
        <>
          {cards.components}
          {cards.meaning}
          {cards.reading}
        </>
      }
      right={
        <>
          {cards.strokes}
          {cards.sentences}
          {cards.lookAlikes}
          {cards.usedIn}
        </>
      }
    />
  );
}

function QuizSections({ item, covered, inQuiz, first }: Props & { item: Item }) {
  const [uncovered, setUncovered] = useState<Facet>();
  const applies = covered !== uncovered && facetsOf(item.subject.type).some(f => f === covered);
  const cards = useItemCards(item, {
    inQuiz,
    covered: applies ? covered : undefined,
    onUncover: () => setUncovered(covered),
  });
  const readingFirst = first ? first === 'reading' : covered === 'meaning';
  return (
    <Stack>
      {readingFirst && cards.reading}
      {cards.meaning}
      {!readingFirst && cards.reading}
      {cards.components}
      {cards.lookAlikes}
      {cards.sentences}
      {cards.strokes}
    </Stack>
  );
}
