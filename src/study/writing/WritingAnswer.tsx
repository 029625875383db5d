import type { Subject } from '../../domain/subject';
import { itemQuery } from '../../state/item';
import { useQuery } from '../../state/useQuery';
import { useLayout } from '../../ui/useLayout';
import type { HeldSheet } from './useSheet';
import { Writing } from './Writing';

/** The card and the question's label above the pad, and its buttons and Skip below. */
const AROUND_THE_PAD = 348;
/** In a pane of its own, only the margins and its buttons. */
const AROUND_THE_PAD_IN_A_PANE = 96;

interface Props {
  subject: Subject;
  held: HeldSheet;
  marked: boolean;
  /** 0 where the pad lies below the card. */
  paneWidth: number;
  onDrawing: (drawing: boolean) => void;
  onGrade: (right: boolean) => void;
}

export function WritingAnswer({ subject, held, paneWidth, onDrawing, ...quiz }: Props) {
  const item = useQuery(itemQuery, subject.id);
  const { width } = useLayout();
  return (
    <Writing
      {...held}
      paths={item && item.strokes}
      width={paneWidth || width}
      reserved={paneWidth ? AROUND_THE_PAD_IN_A_PANE : AROUND_THE_PAD}
      onDrawing={onDrawing}
      quiz={quiz}
    />
  );
}
