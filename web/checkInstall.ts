// Installs the last commit outside the checkout, from a git URL and from a tarball, and runs each.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const COMMAND = 'kanji-vocabulary-study';
const project = join(__dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'check-install-'));

function npm(cwd: string, ...args: string[]) {
  const quiet = ['--no-audit', '--no-fund', '--loglevel=error'];
  execFileSync('npm', [...args, ...quiet], { cwd, stdio: 'inherit', timeout: 600_000 });
}

async function checkServes(command: string) {
  const child = spawn(command, ['--sample', '--port', '0', '--no-open'], {
    cwd: scratch,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const [greeting] = await once(child.stdout, 'data', { signal: AbortSignal.timeout(60_000) });
    const url = /http\S+/.exec(String(greeting))?.[0];
    const read = async (path = '', token = '') => {
      const response = await fetch(new URL(path, url), {
        headers: { Authorization: `Bearer ${token}` },
      });
      assert.equal(response.status, 200, path);
      return response.text();
    };
    const page = await read();
    const saved = (await read('serviceWorker.js')).match(/assets\/[\w.-]+/g) ?? [];
    assert(saved.some(path => path.endsWith('.wasm')));
    for (const path of saved) await read(path);
    assert.match(await read('v2/user', /"sampleToken":"(.+?)"/.exec(page)?.[1]), /"username"/);
  } finally {
    child.kill();
  }
}

async function checkInstalled(name: string, source: string) {
  const prefix = join(scratch, name);
  npm(scratch, 'install', '--global', '--prefix', prefix, source);
  const tools = join(prefix, 'lib/node_modules', COMMAND, 'node_modules/vite');
  assert(!existsSync(tools), 'An installed copy needs no build tools.');
  await checkServes(join(prefix, 'bin', COMMAND));
  console.log(`Installed from ${name}, it serves the app and the sample course.`);
}

async function main() {
  const clone = join(scratch, 'clone');
  execFileSync('git', ['clone', '--quiet', project, clone]);
  await checkInstalled('git', `git+${pathToFileURL(clone)}`);

  npm(clone, 'ci');
  npm(clone, 'pack');
  const tarball = readdirSync(clone).find(name => name.endsWith('.tgz'));
  assert(tarball, 'npm pack made no tarball.');
  await checkInstalled('tarball', join(clone, tarball));
}

void main().finally(() => rmSync(scratch, { recursive: true, force: true }));
