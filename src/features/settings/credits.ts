import { LUCIDE_LICENCE, UNIDIC_LICENCE } from './licences';

export interface Credit {
  name: string;
  url: string;
  use: string;
  /** A page elsewhere, or the text itself. */
  licence: { name: string } & ({ url: string } | { text: string });
}

export const CREDITS: Credit[] = [
  {
    name: 'KanjiVG',
    url: 'https://kanjivg.tagaini.net',
    use: 'Stroke order, with the paths rounded and packed, and the sample course’s components and images. © Ulrich Apel.',
    licence: { name: 'CC BY-SA 3.0', url: 'https://creativecommons.org/licenses/by-sa/3.0/' },
  },
  {
    name: 'KANJIDIC2, EDICT and JMdict',
    url: 'https://www.edrdg.org',
    use: 'School grades, the choice of words with pitch accents, and the sample course. Property of the Electronic Dictionary Research and Development Group (EDRDG), used under its licence.',
    licence: { name: 'CC BY-SA', url: 'https://www.edrdg.org/edrdg/licence.html' },
  },
  {
    name: 'UniDic',
    url: 'https://unidic.ninjal.ac.jp',
    use: 'Pitch accents. © The UniDic Consortium.',
    licence: { name: 'BSD licence', text: UNIDIC_LICENCE },
  },
  {
    name: 'Noto Sans JP',
    url: 'https://fonts.google.com/noto/specimen/Noto+Sans+JP',
    use: 'The Japanese typeface on Android and in a browser. © Adobe.',
    licence: { name: 'OFL 1.1', url: 'https://scripts.sil.org/OFL' },
  },
  {
    name: 'Lucide',
    url: 'https://lucide.dev',
    use: 'Icons. © Lucide Icons and Contributors.',
    licence: { name: 'ISC licence', text: LUCIDE_LICENCE },
  },
];
