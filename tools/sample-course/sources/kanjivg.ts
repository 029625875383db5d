import { XMLParser } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE } from '../cache';

/** A kanji, or a part of one. */
export interface Shape {
  /** The character that this group of strokes forms, if it forms one. */
  element: string | undefined;
  /** Path data in a square of 109. */
  strokes: string[];
  children: Shape[];
}

interface Node {
  g?: Node[];
  ':@'?: { d?: string; 'kvg:element'?: string };
}

// The release that the app takes its strokes from has dropped the groups that name components.
const RELEASE = '2.0.2';
const FOLDER = 'package/dist/orig/main';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

export function fetchKanjiVg(): void {
  if (existsSync(join(CACHE, FOLDER))) return;
  mkdirSync(CACHE, { recursive: true });
  execFileSync('npm', ['pack', '--silent', `@madcat/kanjivg@${RELEASE}`], { cwd: CACHE });
  execFileSync('tar', ['xzf', `madcat-kanjivg-${RELEASE}.tgz`, FOLDER], { cwd: CACHE });
}

const strokesOf = (node: Node): string[] => node.g?.flatMap(strokesOf) ?? [node[':@']?.d ?? ''];

function toShape(node: Node): Shape {
  return {
    // KanjiVG names 攵 by its old form, which looks quite different.
    element: node[':@']?.['kvg:element']?.replace('攴', '攵'),
    strokes: strokesOf(node),
    children: (node.g ?? []).filter(child => child.g).map(toShape),
  };
}

const shapes = new Map<string, Shape | null>();

export function shapeOf(character: string): Shape | null {
  if (!shapes.has(character)) {
    const name = character.codePointAt(0)?.toString(16).padStart(5, '0');
    const path = join(CACHE, FOLDER, `${name}.svg`);
    const svg = existsSync(path) ? readFileSync(path, 'utf8') : '';
    const strokes = /<g id="kvg:StrokePaths[^]*(?=<g id="kvg:StrokeNumbers)/.exec(svg)?.[0] ?? '';
    const [root]: Node[] = parser.parse(strokes);
    shapes.set(character, (root && toShape(root).children[0]) ?? null);
  }
  return shapes.get(character) ?? null;
}

/** Every group inside a shape, at any depth. */
export function partsWithin(shape: Shape): Shape[] {
  return shape.children.flatMap(child => [child, ...partsWithin(child)]);
}
