import { sampleCourse } from './sampleCourse';
import { sampleFile } from './sampleFile';

const ORIGIN = 'http://127.0.0.1:1';
const subjects: any[] = sampleCourse(ORIGIN).map(subject => subject.data);
const fileAt = (url: string) => sampleFile(url.replace(`${ORIGIN}/`, ''));
const bytesAt = (url: string) => Buffer.from(fileAt(url)!.body);
const audios = subjects.flatMap(data => data.pronunciation_audios ?? []);
const images = subjects.flatMap(data => data.character_images ?? []);

const SIGNATURES: Record<string, string> = {
  'audio/mpeg': 'fff3',
  'audio/webm': '1a45dfa3',
  'image/png': '89504e47',
  'image/svg+xml': Buffer.from('<svg').toString('hex'),
};

it('serves every image, and the audio of levels 1 to 5, as the type that is declared', () => {
  const heard = subjects.flatMap(data => (data.level <= 5 && data.pronunciation_audios) || []);
  const faults = [...images, ...heard].filter(
    ({ url, content_type }) =>
      fileAt(url)?.contentType !== content_type ||
      !bytesAt(url).toString('hex', 0, 4).startsWith(SIGNATURES[content_type]),
  );
  expect(faults).toEqual([]);
});

it('gives each recording a URL of its own, with no extension', () => {
  const urls = audios.map(audio => audio.url);
  expect(new Set(urls).size).toBe(urls.length);
  expect(urls.filter(url => !/^http:\/\/127\.0\.0\.1:1\/\w+$/.test(url))).toEqual([]);
});

it.each(['', 'missing', 'constructor', '__proto__'])('has no file called "%s"', key => {
  expect(sampleFile(key)).toBeNull();
});

it('has no file under a real key with an extension added', () => {
  expect(fileAt(`${audios[0].url}.mp3`)).toBeNull();
});

it('speaks each reading of 毎年 in two voices and two encodings', () => {
  const entries: any[] = subjects.find(data => data.characters === '毎年').pronunciation_audios;
  const mp3s = entries.filter(audio => audio.content_type === 'audio/mpeg');
  expect(mp3s.map(({ metadata: m }) => `${m.pronunciation} ${m.voice_actor_id}`).sort()).toEqual([
    'まいとし 1',
    'まいとし 2',
    'まいねん 1',
    'まいねん 2',
  ]);
  expect(new Set(entries.map(audio => bytesAt(audio.url).toString('hex'))).size).toBe(8);
  expect(new Set(entries.map(audio => audio.metadata.source_id)).size).toBe(4);
});

it('keeps no order among encodings or image types', () => {
  const firsts = (key: string) =>
    new Set(subjects.flatMap(data => data[key]?.[0]?.content_type ?? []));
  expect(firsts('pronunciation_audios')).toEqual(new Set(['audio/mpeg', 'audio/webm']));
  expect(firsts('character_images').size).toBe(2);
});

it('has an image for every radical beyond U+FFFF, since fonts may lack them', () => {
  const rare = subjects.filter(data => data.characters?.codePointAt(0) > 0xffff);
  expect(rare.map(data => data.characters)).toEqual(expect.arrayContaining(['𠂉', '𠆢', '𭕄']));
  expect(rare.filter(data => !data.character_images?.length)).toEqual([]);
});

it('draws image-only radicals in the style of the real ones, beside a PNG and an unstyled SVG', () => {
  const radicals = subjects.filter(data => data.characters === null);
  expect(radicals.length).toBeGreaterThan(2);
  for (const { character_images: entries } of radicals) {
    const styled = (flag: unknown) =>
      entries.find((image: any) => image.metadata.inline_styles === flag);
    const svg = bytesAt(styled(true).url).toString();
    expect(svg).toMatch(/^<svg [^>]*viewBox="0 0 1000 1000"><defs><style>\.[\w-]+,\.[\w-]+\{/);
    expect(svg).toContain('stroke:var(--color-text, #000)');
    expect(svg).toContain('style="clip-path:url(#a)"');
    expect(bytesAt(styled(false).url).toString()).not.toContain('<style>');
    expect(styled(undefined).content_type).toBe('image/png');
  }
});
