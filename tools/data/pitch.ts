// Usage: npx tsx tools/data/pitch.ts LEX.csv EDICT
// Debian's unidic-mecab has /usr/share/mecab/dic/unidic/lex_3_1.csv, and its edict has
// /usr/share/edict/edict, which only chooses the words.
import { createReadStream, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { loadSchoolGrades } from '../../src/data/grades';
import { pitchKey } from '../../src/data/pitchKey';
import { splitMorae } from '../../src/domain/pitch';
import { shardModules, writeGenerated } from './output';

const SHARD_COUNT = 16;
const BUDGET_BYTES = 1_000_000;

interface Accent {
  drop: number;
  isName: boolean;
  /** MeCab's cost: lower for words that its corpus has more of. */
  cost: number;
}

/** Every word of EDICT that a learner may meet, and whether EDICT marks it as common. */
async function readCandidates(file: string): Promise<Map<string, boolean>> {
  const joyo = (await loadSchoolGrades()).map(({ kanji }) => kanji).join('');
  const plainSpelling = new RegExp(`^[ぁ-ゖ]*[${joyo}][${joyo}々ぁ-ゖ]*$`);
  const candidates = new Map<string, boolean>();
  for (const line of new TextDecoder('euc-jp').decode(readFileSync(file)).split('\n')) {
    const [, written = '', reading = written] = /^(\S+) (?:\[(\S+)\] )?\//.exec(line) ?? [];
    const common = line.endsWith('/(P)/');
    if (!common && !plainSpelling.test(written)) continue;
    const key = pitchKey(written, reading);
    candidates.set(key, common || candidates.get(key) === true);
    if (common && line.includes('(uk)')) candidates.set(pitchKey(reading, reading), true);
  }
  return candidates;
}

/** Null for a row that is not the dictionary form of a modern word with a known accent. */
function parseRow(line: string): { key: string; accent: Accent } | null {
  const cells = Array.from(line.matchAll(/(?:^|,)(?:"([^"]*)"|([^,]*))/g), m => m[1] ?? m[2]);
  const [written = '', , , cost, partOfSpeech, noun, name, , conjugation, form] = cells;
  const [reading = '', , , , accents = '', , accentChange] = cells.slice(24);
  // A row may allow several accents. The first is the usual one.
  const drop = parseInt(accents, 10);
  const usable =
    (form === '*' || form === '終止形-一般') &&
    !conjugation?.startsWith('文語') &&
    !['接頭辞', '接尾辞', '記号'].includes(partOfSpeech ?? '') &&
    name !== '人名' &&
    accentChange === '*' &&
    drop <= splitMorae(reading).length;
  if (!usable) return null;
  const accent = { drop, isName: noun === '固有名詞', cost: Number(cost) };
  return { key: pitchKey(written, reading), accent };
}

/** A place name counts only where no ordinary word is spelt and read the same. */
function agreedAccent(accents: Accent[]): Accent | undefined {
  const ordinary = accents.filter(({ isName }) => !isName);
  const rows = (ordinary.length > 0 ? ordinary : accents).toSorted((a, b) => a.cost - b.cost);
  return new Set(rows.map(({ drop }) => drop)).size === 1 ? rows[0] : undefined;
}

async function main(lexicon: string | undefined, edict: string | undefined) {
  if (!lexicon || !edict) throw new Error('Usage: npx tsx tools/data/pitch.ts LEX.csv EDICT');
  const candidates = await readCandidates(edict);
  const accents = new Map<string, Accent[]>();
  for await (const line of createInterface({ input: createReadStream(lexicon) })) {
    const row = parseRow(line);
    if (!row || !candidates.has(row.key)) continue;
    accents.set(row.key, [...(accents.get(row.key) ?? []), row.accent]);
  }

  const words = [...accents].flatMap(([key, rows]) => {
    const accent = agreedAccent(rows);
    return accent ? [{ key, common: candidates.get(key) === true, ...accent }] : [];
  });
  words.sort((a, b) => Number(b.common) - Number(a.common) || a.cost - b.cost);
  let bytes = 0;
  const kept = words.filter(
    ({ key, drop }) => (bytes += Buffer.byteLength(`\\n${key} ${drop}`)) <= BUDGET_BYTES,
  );

  const commonKept = kept.filter(({ common }) => common).length;
  const commonListed = [...candidates.values()].filter(Boolean).length;
  console.log(`${kept.length} of ${words.length} words, ${commonKept} of ${commonListed} common`);
  const table = new Map(kept.map(({ key, drop }) => [key, String(drop)]));
  const notice = readFileSync(join(__dirname, 'pitchNotice.txt'), 'utf8');
  writeGenerated('pitch', notice, shardModules('pitch', table, SHARD_COUNT));
}

void main(process.argv[2], process.argv[3]);
