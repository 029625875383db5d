import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSubjectsFile } from './readSubjectsFile';
import { serveStandIn, type ServeOptions } from './serve';
import { smallCourse } from './smallCourse';

const subjects = smallCourse({ levels: 4 });
let folder: string;
let running: Awaited<ReturnType<typeof serveStandIn>>[];

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'stand-in-'));
  running = [];
});
afterEach(async () => {
  await Promise.all(running.map(server => server.close()));
  rmSync(folder, { recursive: true });
});

async function serve(options: Partial<ServeOptions> = {}) {
  const server = await serveStandIn({ port: 0, subjects, ...options });
  running.push(server);
  const headers = {
    Authorization: `Bearer ${server.sampleToken}`,
    'Content-Type': 'application/json',
  };
  const call = (path: string, init?: RequestInit) =>
    fetch(server.apiUrl + path, { headers, ...init });
  return { ...server, call };
}

it('serves the API gzipped, on its own clock, to any page, without exposing its headers', async () => {
  const { call } = await serve({ now: () => Date.parse('2025-06-09T07:33:27Z') });
  const response = await call('/subjects');
  expect((await response.json()).total_count).toBe(subjects.length);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': 'gzip',
    'access-control-allow-origin': '*',
    date: 'Mon, 09 Jun 2025 07:33:27 GMT',
  });
  expect(response.headers.has('Access-Control-Expose-Headers')).toBe(false);
  const headers = { 'Access-Control-Request-Headers': 'authorization,wanikani-revision' };
  const preflight = await call('/reviews', { method: 'OPTIONS', headers });
  expect([preflight.status, preflight.headers.get('Access-Control-Allow-Headers')]).toEqual([
    204,
    'authorization,wanikani-revision',
  ]);
});

it('exposes its headers when asked to', async () => {
  const { call } = await serve({ exposeHeaders: true });
  expect((await call('/user')).headers.get('Access-Control-Expose-Headers')).toContain(
    'RateLimit-Reset',
  );
});

it.each([undefined, (origin: string) => smallCourse({}, origin)])(
  'serves files from a second origin with no CORS headers (course %#)',
  async course => {
    const { standIn, filesOrigin, apiUrl } = await serve({ subjects: course });
    const files = standIn
      .subjects()
      .flatMap(({ data }: any) => data.character_images ?? data.pronunciation_audios ?? []);
    expect(filesOrigin).not.toBe(new URL(apiUrl).origin);
    for (const type of ['image/svg+xml', 'audio/mpeg']) {
      const { headers } = await fetch(files.find(file => file.content_type === type).url);
      expect([headers.get('Content-Type'), headers.get('Access-Control-Allow-Origin')]).toEqual([
        type,
        null,
      ]);
    }
    expect((await fetch(`${filesOrigin}/missing`)).status).toBe(404);
  },
);

it('hands out the demo token', async () => {
  const { apiUrl, sampleToken } = await serve();
  expect(await (await fetch(new URL('/sample-token', apiUrl))).json()).toEqual({
    token: sampleToken,
  });
});

it.each(['port', 'filesPort'])('says so when its %s is busy', async option => {
  const port = Number(new URL((await serve()).apiUrl).port);
  await expect(serve({ filesPort: 0, [option]: port })).rejects.toThrow(`Port ${port} is in use`);
});

describe('with a state file', () => {
  it('has saved a review by the time it answers, so that even a kill keeps it', async () => {
    const stateFile = join(folder, 'new-folder', 'demo.json');
    const first = await serve({ stateFile });
    const [subject_id] = first.sampleAccount.dueSubjectIds();
    const review = { subject_id, incorrect_meaning_answers: 0, incorrect_reading_answers: 0 };
    expect(
      (await first.call('/reviews', { method: 'POST', body: JSON.stringify({ review }) })).status,
    ).toBe(201);

    const second = await serve({ stateFile });
    expect(second.sampleAccount.snapshot()).toEqual(first.sampleAccount.snapshot());
    expect((await (await second.call('/user')).json()).data.id).toBe(first.sampleAccount.id);
    expect(second.sampleAccount.dueSubjectIds()).not.toContain(subject_id);
  });

  it.each([
    ['is missing', (file: string) => rmSync(file), subjects],
    ['is cut short', (file: string) => writeFileSync(file, '{"checksum'), subjects],
    [
      'is altered',
      (file: string) =>
        writeFileSync(file, readFileSync(file, 'utf8').replace('"level":4', '"level":3')),
      subjects,
    ],
    ['is for another course', () => {}, smallCourse({ levels: 5 })],
  ])('starts another learner when it %s', async (_, damage, course) => {
    const stateFile = join(folder, 'demo.json');
    const first = await serve({ stateFile });
    damage(stateFile);
    const second = await serve({ stateFile, subjects: course });
    expect(second.sampleAccount.id).not.toBe(first.sampleAccount.id);
    expect(second.sampleToken).not.toBe(first.sampleToken);
  });
});

describe('a subjects file', () => {
  const read = (text: string) => {
    writeFileSync(join(folder, 'subjects.json'), text);
    return readSubjectsFile(join(folder, 'subjects.json'));
  };

  it('is served whole, even with a byte order mark', () => {
    expect(read(`\ufeff${JSON.stringify(subjects)}`)).toEqual(subjects);
  });

  it.each(['', '{}', '[]', '[{"id":1}]'])('is refused when it holds %j', text => {
    expect(() => read(text)).toThrow('must hold a JSON array of subjects');
  });
});
