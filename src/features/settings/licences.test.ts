import { readFileSync } from 'node:fs';
import { LUCIDE_LICENCE, UNIDIC_LICENCE } from './licences';

const words = (text: string) => text.trim().split(/\s+/);

test('the licences in About are word for word those of their sources', () => {
  const notice = readFileSync('src/data/generated/pitch/NOTICE.txt', 'utf8');
  expect(words(UNIDIC_LICENCE)).toEqual(words(notice.slice(notice.indexOf('Copyright (c)'))));
  expect(words(LUCIDE_LICENCE)).toEqual(
    words(readFileSync('node_modules/lucide-react-native/LICENSE', 'utf8')),
  );
});
