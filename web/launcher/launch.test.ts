import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launch } from './launch';
import { parseOptions } from './options';

const mockFolder = mkdtempSync(join(tmpdir(), 'launcher-'));
jest.mock('env-paths', () => () => ({ cache: mockFolder }));

const appDir = join(mockFolder, 'app');
mkdirSync(appDir);
writeFileSync(join(appDir, 'index.html'), readFileSync(join(__dirname, '../index.html')));
writeFileSync(join(mockFolder, 'private.txt'), 'private');

const running: Awaited<ReturnType<typeof launch>>[] = [];
const stopAll = () => Promise.all(running.splice(0).map(server => server.close()));
afterEach(stopAll);
afterAll(() => rmSync(mockFolder, { recursive: true }));

async function start(...args: string[]) {
  const server = await launch(appDir, parseOptions(['--port', '0', ...args]));
  running.push(server);
  const response = await fetch(`${server.origin}/?apiUrl=http://127.0.0.1:1`);
  const json = /id="launch-config"[^>]*>(.*?)<\/script>/.exec(await response.text())![1];
  return {
    origin: server.origin,
    port: new URL(server.origin).port,
    config: JSON.parse(json),
    policy: response.headers.get('content-security-policy')!.split('; '),
  };
}

const statusOf = (port: string, path: string, host = '127.0.0.1') =>
  new Promise(resolve =>
    get({ host: '127.0.0.1', port, path, headers: { host } }, reply =>
      resolve(reply.resume().statusCode),
    ),
  );

test('by default the page may reach the real API and its file hosts, and nothing else', async () => {
  const { config, policy } = await start();
  expect(config).toEqual({ apiUrl: 'https://api.wanikani.com/v2' });
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(policy).toContain(
    "connect-src 'self' https://api.wanikani.com https://files.wanikani.com https://cdn.wanikani.com",
  );
});

test('the page gets the address given with --api, tidied', async () => {
  const { config } = await start('--api', ' HTTP://LocalHost:4180/$&/v2/ ');
  expect(config).toEqual({ apiUrl: 'http://localhost:4180/$&/v2' });
});

test('only loopback names, and only the files of the app, are served', async () => {
  const { port } = await start();
  expect(await statusOf(port, '/', `localhost:${port}`)).toBe(200);
  expect(await statusOf(port, '/', `other.invalid:${port}`)).toBe(403);
  expect(await statusOf(port, '/../private.txt')).toBe(404);
  expect(await statusOf(port, '/..%2fprivate.txt')).toBe(404);
});

test('a busy port is named', async () => {
  const { port } = await start();
  await expect(start('--port', port)).rejects.toThrow(`Port ${port} is in use`);
});

test('a restarted sample has the same addresses, token and progress', async () => {
  const { port } = await start();
  await stopAll();
  const { config } = await start('--sample', '--port', port);
  const headers = { Authorization: `Bearer ${config.sampleToken}`, Connection: 'close' };
  const read = async (path: string) =>
    (await (await fetch(config.apiUrl + path, { headers })).json()).data;
  const due = () => read('/assignments?immediately_available_for_review');

  const [{ id }] = await due();
  const review = { assignment_id: id, incorrect_meaning_answers: 0, incorrect_reading_answers: 0 };
  await fetch(`${config.apiUrl}/reviews`, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify({ review }),
  });
  const [word] = await read('/subjects?types=vocabulary&levels=1');
  await stopAll();

  expect((await start('--sample', '--port', port)).config).toEqual(config);
  expect((await due()).map(each => each.id)).not.toContain(id);
  const recording = await fetch(word.data.pronunciation_audios[0].url);
  expect(recording.headers.get('content-type')).toMatch(/^audio\//);
});

test('the sample and the real service have different default ports', () => {
  expect(parseOptions(['--sample']).port).not.toBe(parseOptions([]).port);
});

test.each([
  ['--port abc', 'whole number'],
  ['--port 65536', 'whole number'],
  ['--port', '--port'],
  ['--smaple', '--smaple'],
  ['--sample --api http://localhost/v2', 'not both'],
  ['--api api.example.invalid', 'an address such as'],
  ['--api https://a;b.invalid', 'an address such as'],
  ['--api http://api.example.invalid/v2', 'https'],
  ['--api https://me:secret@api.example.invalid', 'no user name'],
])('%s is refused, with the cause', (args, cause) => {
  expect(() => parseOptions(args.split(' '))).toThrow(cause);
});
