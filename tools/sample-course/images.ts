import { execFileSync } from 'node:child_process';
import { svgPathProperties } from 'svg-path-properties';
import type { CharacterImage } from '../../stand-in/course/subjectResource';
import { pack } from './files';

const SIZE = 1000;
const DRAWN_SIZE = 820;
const PNG_SIZE = 32;
const OPEN = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}">`;
const PEN = 'stroke-linecap:square;stroke-miterlimit:2;stroke-width:68px;';
// It trims the corners of the square caps, and hides nothing that tells shapes apart.
const CLIP = 'M50 50H950V950H50Z';

/** Scales and centres strokes to fill the picture. */
function fit(strokes: string[]): string[] {
  const points = strokes.flatMap(stroke => {
    const path = new svgPathProperties(stroke);
    const step = path.getTotalLength() / 20;
    return Array.from({ length: 21 }, (_, index) => path.getPointAtLength(index * step));
  });
  const extent = (values: number[]) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, span: high - low };
  };
  const x = extent(points.map(point => point.x));
  const y = extent(points.map(point => point.y));
  // The floor keeps a lone dot from filling the square.
  const scale = DRAWN_SIZE / Math.max(x.span, y.span, 45);
  return strokes.map(stroke =>
    // KanjiVG has only moves and curves, whose numbers all come as x, y pairs.
    stroke.replace(/^m/, 'M').replace(/([a-z])([^a-z]*)/gi, (_, command: string, rest: string) => {
      const numbers = (rest.match(/-?\d*\.?\d+/g) ?? []).map(Number).map((value, index) => {
        if (command === command.toLowerCase()) return value * scale;
        return (value - (index % 2 === 0 ? x : y).middle) * scale + SIZE / 2;
      });
      return command + numbers.map(Math.round).join(' ');
    }),
  );
}

/** The service's style: centre lines that show only if the classes and the variable are resolved. */
function styledSvg(id: number, paths: string[], colour: string): string {
  const [blank, pen] = id % 2 === 0 ? ['b', 'c'] : ['cls-1', 'cls-2'];
  const rules = `.${blank},.${pen}{fill:none;}.${pen}{stroke:${colour};${PEN}}`;
  const clip = `<clipPath id="a"><path class="${blank}" d="${CLIP}"/></clipPath>`;
  const drawn = paths.map((path, index) => {
    if (index === 0) return `<g style="clip-path:url(#a)"><path class="${pen}" d="${path}"/></g>`;
    return `<path class="${pen}" d="${path}"${index === 1 ? ' style="clip-path:url(#a)"' : ''}/>`;
  });
  return `${OPEN}<defs><style>${rules}</style>${clip}</defs>${drawn.join('')}</svg>`;
}

function svgImage(svg: string, styled: boolean): CharacterImage {
  const url = pack('image/svg+xml', Buffer.from(svg));
  return { url, content_type: 'image/svg+xml', metadata: { inline_styles: styled } };
}

/** The styled SVG and, with `extras`, a PNG and an unstyled SVG in an order that varies by id. */
export function radicalImages(id: number, strokes: string[], extras: boolean): CharacterImage[] {
  const paths = fit(strokes);
  const styled = svgImage(styledSvg(id, paths, 'var(--color-text, #000)'), true);
  if (!extras) return [styled];
  const png = execFileSync('rsvg-convert', ['--width', String(PNG_SIZE)], {
    input: styledSvg(id, paths, '#000'),
  });
  const images: CharacterImage[] = [
    styled,
    svgImage(`${OPEN}${paths.map(path => `<path d="${path}"/>`).join('')}</svg>`, false),
    {
      url: pack('image/png', png),
      content_type: 'image/png',
      metadata: {
        color: '#000000',
        dimensions: `${PNG_SIZE}x${PNG_SIZE}`,
        style_name: `${PNG_SIZE}px`,
      },
    },
  ];
  return images.concat(images.splice(0, id % images.length));
}
