const HIGHLIGHTS = ['radical', 'kanji', 'vocabulary', 'meaning', 'reading'] as const;

export type Highlight = (typeof HIGHLIGHTS)[number];

export interface MarkupSpan {
  text: string;
  /** The innermost highlight around the text. */
  highlight: Highlight | null;
  emphasis: boolean;
}

const TAG = /<(\/?)([a-z][\w-]*)(?:\s[^<>]*)?\/?>/i;

/**
 * Splits a mnemonic into styled spans. A tag that is unknown or has no partner leaves only its text.
 * `a <kanji>tree</kanji>` gives a plain "a " and a "tree" highlighted as kanji.
 */
export function parseMarkup(source: string): MarkupSpan[] {
  // Text, then for each tag its slash, its name and the text after it.
  const parts = source.replace(/\r\n?/g, '\n').split(TAG);
  const spans = [plain(parts[0])];
  const opened = new Map<string, number[]>();
  for (let at = 1; at < parts.length; at += 3) {
    const name = parts[at + 1]?.toLowerCase() ?? '';
    const starts = opened.get(name) ?? [];
    opened.set(name, starts);
    if (parts[at] === '/') applyTag(name, spans.slice(starts.pop() ?? spans.length));
    else starts.push(spans.length);
    spans.push(plain(parts[at + 2]));
  }
  return joinAlike(spans);
}

function plain(text = ''): MarkupSpan {
  return { text, highlight: null, emphasis: false };
}

function applyTag(name: string, spans: MarkupSpan[]): void {
  const highlight = HIGHLIGHTS.find(known => known === name) ?? null;
  for (const span of spans) {
    // Inner tags close first, and so win.
    span.highlight ??= highlight;
    span.emphasis ||= name === 'em' || name === 'i';
  }
}

function joinAlike(spans: MarkupSpan[]): MarkupSpan[] {
  const joined: MarkupSpan[] = [];
  for (const span of spans) {
    const last = joined[joined.length - 1];
    if (last?.highlight === span.highlight && last.emphasis === span.emphasis) {
      last.text += span.text;
    } else if (span.text) {
      joined.push(span);
    }
  }
  return joined;
}
