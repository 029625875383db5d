import fc from 'fast-check';
import { parseMarkup } from './markup';

const sketch = (source: string) =>
  parseMarkup(source).map(
    ({ text, highlight, emphasis }) =>
      `${highlight ? `${highlight}:` : ''}${emphasis ? '*' : ''}${text}`,
  );

test.each([
  ['nothing', '', []],
  ['a highlight', 'A <radical>tree</radical>.', ['A ', 'radical:tree', '.']],
  ['tags in any case', '<Kanji>tree</KANJI>', ['kanji:tree']],
  ['both kinds of emphasis', '<em>a</em> <i>b</i>', ['*a', ' ', '*b']],
  ['emphasis in a highlight', '<meaning>a <i>b</i></meaning>', ['meaning:a ', 'meaning:*b']],
  ['the inner highlight', '<kanji>a<reading>b</reading></kanji>', ['kanji:a', 'reading:b']],
  ['crossed tags', '<kanji>a<i>b</kanji>c</i>', ['kanji:a', 'kanji:*b', '*c']],
  ['Japanese in a highlight', '<vocabulary><ja>森</ja></vocabulary>', ['vocabulary:森']],
  ['a link as its text', 'See <a href="https://a.test/b" target="_blank">it</a>.', ['See it.']],
  ['a script as its text', '<script>run()</script>', ['run()']],
  ['a misspelt closing tag', '<kanji>a</kanij> b', ['a b']],
  ['a tag never closed', '<kanji>a <kanji>b</kanji>', ['a ', 'kanji:b']],
  ['a tag never opened', 'a</kanji> b', ['a b']],
  ['angle brackets that are no tag', '1 < 2 > 0 <3', ['1 < 2 > 0 <3']],
  ['any line break', 'a\r\n\r\nb\nc', ['a\n\nb\nc']],
])('reads %s', (_, source, spans) => {
  expect(sketch(source)).toEqual(spans);
});

test('keeps all the text and no tag, however the tags are paired', () => {
  const tag = fc.constantFrom('<kanji>', '</kanji>', '<i>', '</i>', '<ja>', '</x>', '<br/>');
  const text = fc.constantFrom('', 'a', ' ', '森');
  fc.assert(
    fc.property(fc.array(fc.tuple(tag, text)), pairs => {
      const spans = parseMarkup(pairs.flat().join(''));
      expect(spans.map(span => span.text).join('')).toBe(pairs.map(pair => pair[1]).join(''));
    }),
    { seed: 1 },
  );
});
