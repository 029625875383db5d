import { XMLParser } from 'fast-xml-parser';
import { inlineSvgStyles } from './inlineSvgStyles';

const RADICAL = `<?xml version="1.0"?>
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 1000">
  <defs>
    <style>
      .a,.b{fill:none;}
      .b{stroke:var(--color-text, #000);stroke-linecap:square;stroke-miterlimit:2;stroke-width:68px;}
    </style>
    <clipPath id="a"><rect class="a" width="1000" height="600"/></clipPath>
  </defs>
  <title>Hook</title>
  <path class="b" d="M100 200H900" style="clip-path:url(#a)"/>
  <g style="clip-path:url(#a)"><path class='x b' fill="red" style="stroke-width:40px" d="M3 1V9"/></g>
</svg>`;

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
const { svg } = parser.parse(inlineSvgStyles(RADICAL, '#F2F0F5', 'one-'));

test('puts every rule on the elements that it names, in the given colour', () => {
  expect(svg.path).toEqual({
    d: 'M100 200H900',
    fill: 'none',
    stroke: '#F2F0F5',
    'stroke-linecap': 'square',
    'stroke-miterlimit': '2',
    'stroke-width': '68',
    'clip-path': 'url(#one-a)',
  });
  expect(svg.viewBox).toBe('0 0 1000 1000');
});

test('lets a rule beat an attribute, and an inline style beat a rule', () => {
  expect(svg.g.path).toMatchObject({ fill: 'none', 'stroke-width': '40' });
});

test('keeps clips under ids of their own, and drops the style block', () => {
  expect(svg.defs).toEqual({
    clipPath: { id: 'one-a', rect: { width: '1000', height: '600', fill: 'none' } },
  });
  expect(svg.g['clip-path']).toBe('url(#one-a)');
});

test('drops a title, which would give the answer away', () => {
  expect(JSON.stringify(svg)).not.toContain('Hook');
});
