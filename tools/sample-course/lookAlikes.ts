import type { KanjiEntry } from '../../stand-in/course/entry';
import { shapeOf } from './sources/kanjivg';
import type { Row } from './sources/written';

const MOST = 4;
const SHARED_PART = 0.6;

/** Names the kanji's main part and its place, if one part holds most of the strokes. */
function outline(text: string): { key: string; strokes: number } | null {
  const shape = shapeOf(text);
  if (!shape) return null;
  const strokes = shape.strokes.length;
  const place = shape.children.findIndex(part => part.strokes.length >= strokes * SHARED_PART);
  const element = shape.children[place]?.element;
  return element ? { key: `${element} ${place}`, strokes } : null;
}

/** Links, both ways, the written groups and then kanji that differ only in a small part. */
export function linkLookAlikes(kanji: KanjiEntry[], groups: Row[]): void {
  const link = (a: KanjiEntry, b: KanjiEntry) => {
    if (a.id === b.id || a.similar?.includes(b.id)) return;
    (a.similar ??= []).push(b.id);
    (b.similar ??= []).push(a.id);
  };
  for (const group of groups.flatMap(row => row.text.split(' '))) {
    const members = kanji.filter(({ text }) => group.includes(text));
    for (const a of members) for (const b of members) link(a, b);
  }
  const outlines = kanji.flatMap(entry => {
    const found = outline(entry.text);
    return found ? [{ entry, ...found }] : [];
  });
  for (const a of outlines) {
    for (const b of outlines) {
      const hasRoom = [a, b].every(({ entry }) => (entry.similar?.length ?? 0) < MOST);
      if (a.key === b.key && Math.abs(a.strokes - b.strokes) <= 1 && hasRoom)
        link(a.entry, b.entry);
    }
  }
}
