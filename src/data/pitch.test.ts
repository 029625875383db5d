import { loadPitch } from './pitch';

test.each([
  ['箸', 'はし', 1],
  ['橋', 'はし', 2],
  ['端', 'はし', 0],
  ['食べる', 'たべる', 2],
  ['先生', 'せんせい', 3],
  ['日本', 'にほん', 2],
  ['日本', 'にっぽん', 3],
  ['これ', 'これ', 0],
  ['ありがとう', 'ありがとう', 2],
  ['コーヒー', 'コーヒー', 3],
])('%s read %s drops after mora %i', async (characters, reading, drop) => {
  expect(await loadPitch(characters, reading)).toBe(drop);
});

test('is not misled by a name that is spelt like a word', async () => {
  expect(await loadPitch('山', 'やま')).toBe(2);
});

test.each([
  ['〜円', '〜えん'],
  ['～円', 'エン'],
  ['テレビ', 'てれび'],
  [' ﾃﾚﾋﾞ', 'テレビ '],
])('finds %j read %j, whatever its script, width or wave dash', async (characters, reading) => {
  expect(await loadPitch(characters, reading)).toBe(1);
});

test.each([
  ['はし', 'はし', 'its rows conflict'],
  ['山', 'かわ', 'it is not read that way'],
  ['山と川と海', 'やまとかわとうみ', 'it is not one word'],
  ['', '', 'it is empty'],
])('has nothing for %j read %j, as %s', async (characters, reading) => {
  expect(await loadPitch(characters, reading)).toBeNull();
});
