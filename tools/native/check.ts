// All of a phone build that can be checked without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundle } from './bundle';
import { checkAutolinking, checkCodegen, checkPatches } from './libraries';

const CHECKS: Record<string, (scratch: string) => Promise<string>> = {
  Patches: checkPatches,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android bundle': scratch => checkBundle('android', scratch),
  'iOS bundle': scratch => checkBundle('ios', scratch),
};

async function main() {
  const scratch = mkdtempSync(join(tmpdir(), 'check-native-'));
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      console.log(`ok      ${name}: ${await check(scratch)}`);
    } catch (error) {
      console.error(`FAILED  ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
  rmSync(scratch, { recursive: true });
}

void main();
