import { writeFileSync } from 'node:fs';
import type { Entry } from '../../stand-in/course/entry';
import { recordChime, recordWord } from './audio';
import { packedFiles } from './files';
import { kanjiEntries, placeKanji } from './kanji';
import { FIRST_FILLED_LEVEL } from './levels';
import { linkLookAlikes } from './lookAlikes';
import { addRadicals } from './radicals';
import { readEdict } from './sources/edict';
import { readKanjidic } from './sources/kanjidic';
import { fetchKanjiVg } from './sources/kanjivg';
import { readWritten } from './sources/written';
import { wordEntries } from './words';

const OUTPUT = 'stand-in/course/generated';

fetchKanjiVg();
const written = readWritten();
const kanjidic = readKanjidic();

const levels = placeKanji(kanjidic, written);
const words = wordEntries(readEdict(), levels, written);
const kanji = kanjiEntries(levels, kanjidic, written, words);
const radicals = addRadicals(kanji, written);
linkLookAlikes(kanji, written['look-alikes']);
for (const word of words) {
  if (word.level < FIRST_FILLED_LEVEL) word.recordings ??= recordWord(word);
}
const chime = JSON.stringify(recordChime());
const entries: Entry[] = [...radicals, ...kanji, ...words].sort((a, b) => a.level - b.level);

// One record a line keeps the diff of a rebuild readable.
const entryLines = entries.map(entry => JSON.stringify(entry)).join(',\n');
const fileLines = Object.entries(packedFiles).map(
  ([key, file]) => `"${key}":${JSON.stringify(file)}`,
);
writeFileSync(`${OUTPUT}/course.json`, `{"chime":${chime},"entries":[\n${entryLines}\n]}\n`);
writeFileSync(`${OUTPUT}/files.json`, `{\n${fileLines.join(',\n')}\n}\n`);
console.log(
  `${radicals.length} radicals, ${kanji.length} kanji, ${words.length} words, ${fileLines.length} files`,
);
