import { kindOf, type SubjectBrief, type SubjectKind } from '../../domain/subject';

/** The lessons of one kind on one level, which share a card. */
export interface Group {
  level: number;
  kind: SubjectKind;
  ids: number[];
}

export type PickerRow = { key: string } & (
  | { is: 'level'; level: number }
  | { is: 'title'; group: Group }
  | { is: 'chips'; subjects: SubjectBrief[]; last: boolean }
);

interface Measures {
  /** The room for a row of chips, and the gap between two. */
  width: number;
  gap: number;
  chipWidth: (subject: SubjectBrief) => number;
}

/** Cuts the cards into single lines, so that a list need draw only those in view. */
export function pickerRows(lessons: SubjectBrief[], { width, gap, chipWidth }: Measures) {
  const rows: PickerRow[] = [];
  let group: Group | undefined;
  let room = 0;
  for (const subject of lessons) {
    const { id, level } = subject;
    const kind = kindOf(subject.type);
    if (group?.level !== level) rows.push({ is: 'level', key: `level ${level}`, level });
    if (group?.level !== level || group.kind !== kind) {
      group = { level, kind, ids: [] };
      rows.push({ is: 'title', key: `${kind} ${level}`, group });
    }
    group.ids.push(id);

    const needed = chipWidth(subject);
    const previous = rows[rows.length - 1];
    if (previous?.is === 'chips' && needed <= room) {
      previous.subjects.push(subject);
    } else {
      if (previous?.is === 'chips') previous.last = false;
      rows.push({ is: 'chips', key: `chips ${id}`, subjects: [subject], last: true });
      room = width;
    }
    room -= needed + gap;
  }
  return rows;
}
