import { loadSchoolGrades } from './grades';
import { loadStrokes } from './strokes';

test('holds the 2,136 Jōyō kanji once each, in the grades of the 2020 curriculum', async () => {
  const grades = await loadSchoolGrades();
  expect(grades.map(({ grade, kanji }) => [grade, kanji.length])).toEqual([
    [1, 80],
    [2, 160],
    [3, 200],
    [4, 202],
    [5, 193],
    [6, 191],
    ['secondary', 1110],
  ]);
  expect(new Set(grades.flatMap(({ kanji }) => [...kanji])).size).toBe(2136);
  expect(grades[0].kanji).toContain('一');
  expect(grades[6].kanji).toContain('叱');
});

test('every Jōyō kanji has strokes', async () => {
  const kanji = (await loadSchoolGrades()).flatMap(grade => [...grade.kanji]);
  const strokes = await Promise.all(kanji.map(loadStrokes));
  expect(kanji.filter((_, index) => !strokes[index])).toEqual([]);
});
