// Builds the app into FOLDER/app and the launcher into FOLDER/launcher.mjs.
// Usage: tsx web/build.mts [--if-stale] [FOLDER]
import { readdirSync, rmSync, statSync, utimesSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'vite';
import { offlinePlugins } from './offline.mts';

const project = join(import.meta.dirname, '..');
const SOURCE_FOLDERS = ['assets', 'patches', 'src', 'stand-in', 'web'];

const { values, positionals } = parseArgs({
  options: { 'if-stale': { type: 'boolean' } },
  allowPositionals: true,
});
const outDir = resolve(positionals[0] ?? join(project, 'dist'));
const launcher = join(outDir, 'launcher.mjs');

const modifiedAt = (path: string) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function isStale() {
  const sources = SOURCE_FOLDERS.map(folder => join(project, folder)).flatMap(folder => [
    folder,
    ...readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(path => join(folder, path)),
  ]);
  const builtAt = modifiedAt(launcher);
  return [join(project, 'package-lock.json'), ...sources].some(path => modifiedAt(path) > builtAt);
}

if (!values['if-stale'] || isStale()) {
  console.error('Building the browser app…');
  const startedAt = new Date();
  // The launcher comes last, so that a build which stops half way counts as stale.
  rmSync(launcher, { force: true });
  // A caller's NODE_ENV, such as a test runner's, would give React's slower development build.
  process.env.NODE_ENV = 'production';
  await build({
    configFile: join(import.meta.dirname, 'vite.config.mts'),
    logLevel: 'warn',
    plugins: offlinePlugins,
    build: { outDir: join(outDir, 'app') },
  });
  await build({
    configFile: false,
    root: project,
    logLevel: 'warn',
    ssr: { noExternal: true },
    build: {
      ssr: 'web/launcher/cli.ts',
      target: 'node20.20',
      outDir,
      emptyOutDir: false,
      rolldownOptions: {
        output: { entryFileNames: 'launcher.mjs' },
      },
    },
  });
  // A source saved during the build may have missed it.
  utimesSync(launcher, startedAt, startedAt);
}
