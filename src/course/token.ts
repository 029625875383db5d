const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const MAX_PASTE_LENGTH = 500;

/** The token in what was pasted, or null if it holds what no token can: `"Bearer abc"\n` → `abc`. */
export function readToken(pasted: string): string | null {
  if (pasted.length > MAX_PASTE_LENGTH) return null;
  const token = pasted
    .normalize('NFKC')
    .replace(/[\s\p{Cf}"'`‘’“”「」<>]/gu, '')
    .replace(/[\p{Pd}−ー]/gu, '-')
    .replace(/^(authorization:)?(bearer)?/i, '');
  if (!/^[\w.~+/=-]+$/.test(token)) return null;
  return UUID.test(token) ? token.toLowerCase() : token;
}
