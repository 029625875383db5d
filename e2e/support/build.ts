import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';

const project = join(__dirname, '../..');

/** Holds `app` and `launcher.mjs`. */
export const BUILD_DIR = resolve(project, process.env.E2E_BUILD_DIR ?? 'dist');

export default function build() {
  const args = ['--import', 'tsx', 'web/build.mts', '--if-stale', BUILD_DIR];
  execFileSync(process.execPath, args, { cwd: project, stdio: 'inherit' });
}
