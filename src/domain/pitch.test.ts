import { pitchPattern, splitMorae } from './pitch';

test.each([
  ['きょうと', 'きょ う と'],
  ['がっこう', 'が っ こ う'],
  ['しんぶん', 'し ん ぶ ん'],
  ['パーティー', 'パ ー ティ ー'],
  ['〜えん', 'え ん'],
])('%s has the morae %s', (reading, morae) => {
  expect(splitMorae(reading).join(' ')).toBe(morae);
});

test.each([
  ['はし', 1, 'HL l', 'Pitch starts high, then drops after は.'],
  ['はし', 2, 'LH l', 'Pitch starts low, rises, then drops on a following particle.'],
  ['はし', 0, 'LH h', 'Flat pitch: starts low, then stays high through a following particle.'],
  ['せんせい', 3, 'LHHL l', 'Pitch starts low, rises, then drops after せんせ.'],
  ['きょう', 1, 'HL l', 'Pitch starts high, then drops after きょ.'],
  ['き', 1, 'H l', 'Pitch starts high, then drops on a following particle.'],
  ['き', 0, 'L h', 'Flat pitch: starts low, then rises on a following particle.'],
])('%s with a drop after mora %i is %s', (reading, drop, heights, words) => {
  const { morae, particleHigh, description } = pitchPattern(reading, drop);
  const word = morae.map(({ high }) => (high ? 'H' : 'L')).join('');
  expect(`${word} ${particleHigh ? 'h' : 'l'}`).toBe(heights);
  expect(description).toBe(words);
});
