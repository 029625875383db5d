import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CommonEntry } from '../../../stand-in/course/entry';

// The format is described in docs/sample-course.md.
const COLUMNS = {
  radicals: ['text', 'meanings', 'meaningMnemonic'],
  kanji: ['text', 'meanings', 'parts', 'readings', 'meaningMnemonic', 'readingMnemonic'],
  words: [
    'text',
    'meanings',
    'readings',
    'grammar',
    'meaningMnemonic',
    'readingMnemonic',
    'ja',
    'en',
  ],
  'look-alikes': ['text'],
  'primary-meanings': ['text'],
} as const;
const OPTIONS = [
  'hidden',
  'imageOnly',
  'strokes',
  'taught',
  'placeholder',
  'meaningHint',
  'readingHint',
  'lost',
  'silent',
  'unlisted',
] as const;

type Section = keyof typeof COLUMNS;
type Field = (typeof COLUMNS)[Section][number] | (typeof OPTIONS)[number];

/** One line of written/. An empty column is absent, and a bare option is an empty string. */
export type Row = Partial<Record<Field, string>> & { text: string; level: number | undefined };
export type Written = Record<Section, Row[]>;

const FOLDER = 'tools/sample-course/written';

function rowOf(line: string, section: Section, level: number | undefined): Row {
  const row: Row = { text: '', level };
  for (const [index, cell] of line.split('|').entries()) {
    const [, option, value = ''] = /^@(\w+) ?(.*)/.exec(cell.trim()) ?? [];
    const field = option ? OPTIONS.find(name => name === option) : COLUMNS[section][index];
    if (!field) throw new Error(`No column or option takes "${cell}" in: ${line}`);
    if (option || cell.trim()) row[field] = option ? value : cell.trim();
  }
  return row;
}

export function readWritten(): Written {
  const written: Written = {
    radicals: [],
    kanji: [],
    words: [],
    'look-alikes': [],
    'primary-meanings': [],
  };
  for (const file of readdirSync(FOLDER).sort()) {
    const sections = readFileSync(join(FOLDER, file), 'utf8').split(/^== /m).slice(1);
    for (const [heading = '', ...lines] of sections.map(section => section.split('\n'))) {
      const [name = '', level] = heading.split(' ');
      if (!(name in COLUMNS)) throw new Error(`${file} has an unknown section: ${heading}`);
      const section = name as Section;
      for (const line of lines.filter(each => each && !each.startsWith('#'))) {
        written[section].push(rowOf(line, section, level ? Number(level) : undefined));
      }
    }
  }
  return written;
}

export function listIn(row: Row, field: Field): [string, ...string[]] {
  const [first, ...rest] = row[field]?.split('; ') ?? [];
  if (first === undefined) throw new Error(`${row.text} needs its ${field}`);
  return [first, ...rest];
}

const SHORTHAND = { r: 'radical', k: 'kanji', v: 'vocabulary', m: 'meaning', y: 'reading' };

/** Spells out `{r Tree}` as `<radical>Tree</radical>`, and wraps Japanese in `<ja>`. */
export function markup(text: string | undefined): string | undefined {
  if (text === undefined) return undefined;
  return Object.entries(SHORTHAND)
    .reduce(
      (result, [letter, tag]) =>
        result.replace(new RegExp(`\\{${letter} ([^}]*)\\}`, 'g'), `<${tag}>$1</${tag}>`),
      text,
    )
    .replace(/[々〜ぁ-ー一-鿿]+/g, '<ja>$&</ja>')
    .replaceAll('\\r', '\r')
    .replaceAll('\\n', '\n');
}

/** What every type of subject takes from its row. */
export function commonFrom(row: Row): Omit<CommonEntry, 'id' | 'level'> {
  const [primary, ...others] = listIn(row, 'meanings').map(text => text.replace('&nbsp', '\u00a0'));
  const marked = (mark: string) => {
    const found = others.filter(text => text.startsWith(`${mark} `)).map(text => text.slice(2));
    return found.length > 0 ? found : undefined;
  };
  return {
    meanings: [primary ?? '', ...others.filter(text => !/^[-+~] /.test(text))],
    whitelist: marked('+'),
    blacklist: marked('-'),
    unaccepted: marked('~'),
    meaningMnemonic: markup(row.meaningMnemonic),
    hidden: row.hidden === undefined ? undefined : true,
  };
}
