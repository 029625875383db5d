import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { toHiragana } from 'wanakana';
import type { ReadingType } from '../../../stand-in/course/entry';
import { answerable } from '../meanings';

export interface DictionaryKanji {
  text: string;
  meanings: string[];
  /** In hiragana, without okurigana. */
  readings: Record<ReadingType, string[]>;
  /** Lower is easier and commoner. Infinite outside the Jōyō list. */
  difficulty: number;
}

interface Character {
  literal: string;
  misc: { grade?: number; stroke_count: number[]; freq?: number; jlpt?: number };
  reading_meaning?: {
    rmgroup: { reading?: { '#text': string; r_type: string }[]; meaning?: unknown[] };
    nanori?: string[];
  };
}

const LISTS = new Set(['stroke_count', 'reading', 'meaning', 'nanori']);
const SECONDARY_SCHOOL = 8;

function stems(readings: string[]): string[] {
  const bare = readings.map(reading => reading.replace(/\..*|-/g, ''));
  return [...new Set(bare.map(stem => toHiragana(stem, { convertLongVowelMark: false })))];
}

function difficultyOf({ grade, stroke_count, freq = 2600, jlpt = 1 }: Character['misc']): number {
  if (grade === undefined || grade > SECONDARY_SCHOOL) return Infinity;
  return grade * 250 + freq * 0.6 + (stroke_count[0] ?? 0) * 25 - jlpt * 250;
}

export function readKanjidic(): Map<string, DictionaryKanji> {
  const parser = new XMLParser({
    ignoreAttributes: name => name !== 'r_type' && name !== 'm_lang',
    attributeNamePrefix: '',
    isArray: name => LISTS.has(name),
  });
  const xml = gunzipSync(readFileSync('/usr/share/edict/kanjidic2.xml.gz')).toString();
  const characters: Character[] = parser.parse(xml.slice(xml.indexOf('<kanjidic2>'))).kanjidic2
    .character;
  return new Map(
    characters.map(({ literal, misc, reading_meaning }) => {
      const { reading = [], meaning = [] } = reading_meaning?.rmgroup ?? {};
      const ofType = (type: string) =>
        stems(reading.filter(each => each.r_type === type).map(each => each['#text']));
      const kanji: DictionaryKanji = {
        text: literal,
        // Only the English meanings have no language attribute, and so parse as plain strings.
        meanings: meaning.flatMap(each => (typeof each === 'string' && answerable(each)) || []),
        readings: {
          onyomi: ofType('ja_on'),
          kunyomi: ofType('ja_kun'),
          nanori: stems(reading_meaning?.nanori ?? []),
        },
        difficulty: difficultyOf(misc),
      };
      return [literal, kanji];
    }),
  );
}
