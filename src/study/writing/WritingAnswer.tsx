import type { Subject } from '../../domain/subject';
import { itemQuery } from '../../state/item';
import { useQuery } from '../../state/useQuery';
import { Writing } from './Writing';

/** The card and the question's label above the pad, and its buttons and Skip below. */
const AROUND_THE_PAD = 348;

interface Props {
  subject: Subject;
  marked: boolean;
  onDrawing: (drawing: boolean) => void;
  onGrade: (right: boolean) => void;
}

export function WritingAnswer({ subject, onDrawing, ...quiz }: Props) {
  const item = useQuery(itemQuery, subject.id);
  return (
    <Writing
      paths={item && item.strokes}
      reserved={AROUND_THE_PAD}
      onDrawing={onDrawing}
      quiz={quiz}
    />
  );
}
