// Usage: npx tsx tools/data/grades.ts KANJIDIC2.xml.gz
// Debian's kanjidic-xml installs that file in /usr/share/edict.
import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import * as v from 'valibot';
import { writeGenerated } from './output';

/** KANJIDIC2's code for the Jōyō kanji that are taught after primary school. */
const SECONDARY = 8;

/** The Jōyō list allows these forms too, and they are the ones that keyboards produce. */
const EVERYDAY_FORMS: Record<string, string> = { '𠮟': '叱', 塡: '填', 剝: '剥', 頰: '頬' };

const Kanjidic = v.object({
  kanjidic2: v.object({
    header: v.object({ date_of_creation: v.string() }),
    character: v.array(
      v.object({ literal: v.string(), misc: v.object({ grade: v.optional(v.number()) }) }),
    ),
  }),
});

const file = process.argv[2];
if (!file) throw new Error('Usage: npx tsx tools/data/grades.ts KANJIDIC2.xml.gz');
const xml = new XMLParser({ processEntities: false }).parse(gunzipSync(readFileSync(file)));
const { header, character: entries } = v.parse(Kanjidic, xml).kanjidic2;

const rows = [1, 2, 3, 4, 5, 6, SECONDARY].map(code => ({
  grade: code === SECONDARY ? 'secondary' : code,
  kanji: entries
    .filter(({ misc }) => misc.grade === code)
    .map(({ literal }) => EVERYDAY_FORMS[literal] ?? literal)
    .join(''),
}));
const source = rows.map(row => `  ${JSON.stringify(row)},\n`).join('');

writeGenerated(
  'grades',
  `
The file in this folder is adapted from KANJIDIC2 of ${header.date_of_creation}
(https://www.edrdg.org/wiki/index.php/KANJIDIC_Project). KANJIDIC2 is the property of the Electronic
Dictionary Research and Development Group, and is used under the Group's licence
(https://www.edrdg.org/edrdg/licence.html): Creative Commons Attribution-ShareAlike. So is this file.

Changes: only the school grade of each Jōyō kanji is kept, and four are in their everyday forms.`,
  { grades: `export const grades = [\n${source}] as const;` },
);
