import { readToken } from './token';

const TOKEN = '0a1b2c3d-4e5f-6a7b-8c9d-0e1f2a3b4c5d';
const fullWidth = (text: string) =>
  text.replace(/./g, letter => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

test.each([
  ['as it is', TOKEN],
  ['with spaces and a line break', `  ${TOKEN}\r\n`],
  ['wrapped over two lines', `${TOKEN.slice(0, 20)}\n${TOKEN.slice(20)}`],
  ['in curly quotes', `“${TOKEN}”`],
  ['in backticks', `\`${TOKEN}\``],
  ['after “Bearer”', `"bearer ${TOKEN}"`],
  ['as a whole header', `Authorization: Bearer ${TOKEN}`],
  ['in capitals', TOKEN.toUpperCase()],
  ['from a Japanese keyboard', fullWidth(TOKEN).replaceAll('－', 'ー')],
  ['with typographic dashes', TOKEN.replaceAll('-', '–')],
  ['with invisible characters', `\u200b${TOKEN}\ufeff`],
])('a token is read %s', (_, pasted) => {
  expect(readToken(pasted)).toBe(TOKEN);
});

test('a token of another form keeps its case', () => {
  expect(readToken('Sample_Token')).toBe('Sample_Token');
});

test.each(['', 'Bearer ', 'トークン', `${TOKEN}\r\nCookie: a`, 'a'.repeat(501)])(
  'what cannot be a token is turned away (%#)',
  pasted => {
    expect(readToken(pasted)).toBeNull();
  },
);
