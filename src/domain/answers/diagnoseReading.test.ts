import { aSubject } from '../../../testing/subjects';
import { attemptsIn } from '../../../tools/grade/attemptsIn';
import { diagnoseReading } from './diagnoseReading';

const kanji = [
  ['花', 'か', 'はな'],
  ['火', 'か', 'ひ'],
  ['人', 'じん', 'ひと'],
  ['学', 'がく', 'まな'],
].map(([characters, on, kun]) =>
  aSubject({
    type: 'kanji',
    characters,
    readings: [on, { text: kun, type: 'kunyomi', primary: false, accepted: false }],
  }),
);

function diagnose(characters: string, reading: string, typed: string, question = 'reading') {
  const word = aSubject({ characters, readings: [reading], componentIds: kanji.map(k => k.id) });
  return diagnoseReading(attemptsIn(kanji)(word, question, typed));
}

test.each([
  ['高校', 'こうこう', 'kouko', 'A long vowel is missing: こうこう, not こうこ.'],
  ['旅行', 'りょこう', 'りょうこう', 'That vowel is not long: りょこう, not りょうこう.'],
  ['十', 'とお', 'とう', 'The long vowel is placed or spelt differently: とお, not とう.'],
  ['学校', 'がっこう', 'がこう', 'A small っ is missing: がっこう, not がこう.'],
  ['過去', 'かこ', 'かっこ', 'There is no small っ there: かこ, not かっこ.'],
  ['学校', 'がっこう', 'がくこう', 'A sound shortens to a small っ here: がっこう, not がくこう.'],
  ['一本', 'いっぽん', 'いちほん', 'A sound shortens to a small っ here: いっぽん, not いちほん.'],
  ['学生', 'がくせい', 'がっせい', 'Nothing shortens to a small っ here: がくせい, not がっせい.'],
  ['花火', 'はなび', 'はなひ', 'The voicing differs: はなび has び, not ひ.'],
  ['花火', 'はなび', 'はなか', 'Here 火 takes its kun’yomi び, not its on’yomi か.'],
  ['人々', 'ひとびと', 'じんじん', 'Here 人 takes its kun’yomi ひと, not its on’yomi じん.'],
  ['学ぶ', 'まなぶ', 'がくぶ', 'Here 学 takes its kun’yomi まな, not its on’yomi がく.'],
  ['花火', 'はなび', 'やま', null],
  ['花火', 'はなび', 'はなび', null],
])('%s (%s) typed as %s: %s', (characters, reading, typed, line) => {
  expect(diagnose(characters, reading, typed)).toBe(line);
});

test('a meaning has no diagnosis, which would give the reading away', () => {
  expect(diagnose('花火', 'はなび', 'hanahi', 'meaning')).toBeNull();
});
