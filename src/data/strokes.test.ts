import { svgPathProperties } from 'svg-path-properties';
import { readKanjiVg } from '../../tools/data/kanjivg';
import { loadDrawable, loadStrokes } from './strokes';

const published = readKanjiVg();

test('has every character of KanjiVG, with its number of strokes', async () => {
  expect(published.size).toBeGreaterThan(6700);
  const differing = [];
  for (const [character, paths] of published) {
    if ((await loadStrokes(character))?.length !== paths.length) differing.push(character);
  }
  expect(differing).toEqual([]);
});

test('lists just those characters as drawable', async () => {
  expect(await loadDrawable()).toEqual(new Set(published.keys()));
});

test('draws each stroke where KanjiVG does, whichever commands its path used', async () => {
  const rare = [...published].filter(([, paths]) => paths.some(path => /[mS]/.test(path)));
  const characters = [...'々一待鬱', ...rare.map(([character]) => character)];
  let worst = 0;
  for (const character of characters) {
    const paths = (await loadStrokes(character))!;
    published.get(character)!.forEach((path, stroke) => {
      const [a, b] = [path, paths[stroke]].map(each => new svgPathProperties(each));
      for (const share of [0, 0.3, 0.7, 1]) {
        const [p, q] = [a, b].map(each => each.getPointAtLength(share * each.getTotalLength()));
        worst = Math.max(worst, Math.hypot(p.x - q.x, p.y - q.y));
      }
    });
  }
  expect(worst).toBeLessThan(0.5);
});

test.each(['', ' ', '\n', '日本', '😀', '龘龘'])('has nothing for %j', async text => {
  expect(await loadStrokes(text)).toBeNull();
});
