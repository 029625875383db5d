type Declarations = Record<string, string>;

interface Rule {
  selectors: string[];
  declarations: Declarations;
}

const STYLE_BLOCK = /<style\b[^>]*>([\s\S]*?)<\/style>/g;
const UNDRAWN = /<(title|desc|metadata)\b[\s\S]*?<\/\1>|<!--[\s\S]*?-->/g;
const ELEMENT = /<([a-zA-Z][\w:-]*)([^<>]*?)(\/?)>/g;
const ATTRIBUTE = /([\w:-]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;

/**
 * Rewrites a radical's SVG with its style rules as attributes, in one colour, and with a prefix
 * on each id. A title is dropped, since it may name the radical.
 *
 * react-native-svg/css leaves `var()` in a rule unresolved, which draws nothing.
 */
export function inlineSvgStyles(xml: string, color: string, idPrefix: string): string {
  const rules = [...xml.matchAll(STYLE_BLOCK)].flatMap(([, css = '']) => parseRules(css));
  return xml
    .replace(STYLE_BLOCK, '')
    .replace(UNDRAWN, '')
    .replace(ELEMENT, (_, tag: string, source: string, slash: string) => {
      const attributes = Object.entries(styledAttributes(tag, source, rules)).map(
        ([name, value]) => ` ${name}="${rewrite(name, value, color, idPrefix)}"`,
      );
      return `<${tag}${attributes.join('')}${slash}>`;
    });
}

function parseRules(css: string): Rule[] {
  const bare = css.replace(/<!\[CDATA\[|\]\]>|\/\*[\s\S]*?\*\//g, '');
  return bare.split('}').map(rule => {
    const [selectors = '', body = ''] = rule.split('{');
    return {
      selectors: selectors.split(',').map(selector => selector.trim()),
      declarations: parseDeclarations(body),
    };
  });
}

function parseDeclarations(body: string): Declarations {
  const declarations: Declarations = {};
  for (const declaration of body.split(';')) {
    const [name, value] = declaration.split(':');
    if (name && value) declarations[name.trim()] = value.trim();
  }
  return declarations;
}

// From weakest to strongest: attributes, rules for the tag, rules for a class, the style attribute.
function styledAttributes(tag: string, source: string, rules: Rule[]): Declarations {
  const written: Declarations = {};
  for (const [, name = '', double, single] of source.matchAll(ATTRIBUTE)) {
    written[name] = double ?? single ?? '';
  }
  const { class: classes = '', style = '', ...attributes } = written;
  for (const names of [[tag], classes.split(/\s+/).map(name => `.${name}`)]) {
    for (const { selectors, declarations } of rules) {
      if (selectors.some(name => names.includes(name))) Object.assign(attributes, declarations);
    }
  }
  return { ...attributes, ...parseDeclarations(style) };
}

function rewrite(name: string, value: string, color: string, idPrefix: string): string {
  if (name === 'id') return idPrefix + value;
  if (name === 'stroke' || name === 'fill') return value === 'none' ? value : color;
  if (name.endsWith('href')) return value.replace(/^#/, `#${idPrefix}`);
  return value
    .replace(/url\(["']?#([^"')]+)["']?\)/, `url(#${idPrefix}$1)`)
    .replace(/^([\d.]+)px$/, '$1')
    .replace(/"/g, "'");
}
