import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export interface DictionaryWord {
  text: string;
  reading: string;
  senses: { tags: string[]; glosses: string[] }[];
  /** Lower is commoner. Infinite for words on no list of common ones. */
  rarity: number;
}

const LEADING_TAGS = /^(?:\([\w,:-]+\) )+/;

function rarityOf(tags: string): number {
  const newsRank = Number(/nf(\d\d)/.exec(tags)?.[1] ?? 35);
  // The newspaper ranks miss everyday words, so the learners' list counts for more.
  if (tags.includes('ichi1')) return newsRank;
  return /news1|spec1|gai1/.test(tags) ? 50 + newsRank : Infinity;
}

/** EDICT has lost JMdict's priority tags, but FreeDict's headword lines keep them. */
function readRarities(): Map<string, number> {
  const rarities = new Map<string, number>();
  const dictionary = gunzipSync(readFileSync('/usr/share/dictd/freedict-jpn-eng.dict.dz'));
  for (const line of dictionary.toString().split('\n')) {
    const forms = [...line.matchAll(/((?:\[\w+\] +)+)(\S+) \//g)];
    for (const [, tags = '', text] of forms) {
      for (const [, readingTags = '', reading] of forms) {
        const key = `${text} ${reading}`;
        const rarity = Math.max(rarityOf(tags), rarityOf(readingTags));
        rarities.set(key, Math.min(rarity, rarities.get(key) ?? Infinity));
      }
    }
  }
  return rarities;
}

function sensesOf(fields: string[]): DictionaryWord['senses'] {
  const senses: DictionaryWord['senses'] = [];
  for (const field of fields) {
    const tags = LEADING_TAGS.exec(field)?.[0] ?? '';
    if (senses.length === 0 || /\(\d+\)/.test(tags)) {
      senses.push({ tags: tags.match(/[\w-]+/g) ?? [], glosses: [] });
    }
    senses.at(-1)?.glosses.push(field.slice(tags.length));
  }
  return senses;
}

export function readEdict(): DictionaryWord[] {
  const rarities = readRarities();
  const lines = new TextDecoder('euc-jp').decode(readFileSync('/usr/share/edict/edict'));
  return [...lines.matchAll(/^(\S+) (?:\[(\S+)\] )?\/(.*)\/$/gm)].map(
    ([, text = '', reading = text, body = '']) => {
      const fields = body.split('/');
      const isCommon = fields.at(-1) === '(P)';
      return {
        text,
        reading,
        senses: sensesOf(isCommon ? fields.slice(0, -1) : fields),
        rarity: (isCommon ? rarities.get(`${text} ${reading}`) : undefined) ?? Infinity,
      };
    },
  );
}
