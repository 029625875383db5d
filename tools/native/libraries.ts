import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PLATFORMS, ROOT, run, runReactNative, type Platform } from './run';

interface Manifest {
  devDependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

const folderOf = (library: string) => join(ROOT, 'node_modules', library);
const manifestIn = (folder: string) =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Manifest;

const nativeLibraries = () =>
  Object.keys(manifestIn(ROOT).devDependencies).filter(library =>
    existsSync(join(folderOf(library), 'android')),
  );

export async function checkPatches() {
  const patches = readdirSync(join(ROOT, 'patches')).map(name => `patches/${name}`);
  await run('git', ['apply', '--reverse', '--check', ...patches]).catch((cause: unknown) => {
    throw new Error('A patch is not applied. Run `npx patch-package`.', { cause });
  });
  return `${patches.length} applied`;
}

export async function checkAutolinking() {
  const { project, dependencies } = JSON.parse(await runReactNative(['config'])) as {
    project: Partial<Record<Platform, unknown>>;
    dependencies: Record<string, { platforms: Partial<Record<Platform, unknown>> }>;
  };
  const libraries = nativeLibraries();
  for (const platform of PLATFORMS) {
    if (!project[platform]) throw new Error(`The ${platform} project was not found.`);
    const missing = libraries.filter(library => !dependencies[library]?.platforms[platform]);
    if (missing.length > 0) throw new Error(`Not linked on ${platform}: ${missing.join(', ')}`);
  }
  return `${libraries.length} libraries on both phones`;
}

export async function checkCodegen(scratch: string) {
  const specs = nativeLibraries().flatMap(library => {
    const config = manifestIn(folderOf(library)).codegenConfig;
    return config && !config.includesGeneratedCode ? [config.name] : [];
  });
  for (const platform of PLATFORMS) {
    const output = join(scratch, `codegen-${platform}`);
    await run(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', ROOT, '--targetPlatform', platform],
      ...['--outputPath', output, '--forceOutputPath'],
      // As an app, it would also write into the checkout.
      ...['--source', 'library'],
    ]);
    const generated = readdirSync(output, { recursive: true }).join('\n');
    const missing = specs.filter(spec => !generated.includes(spec));
    if (missing.length > 0) throw new Error(`No code on ${platform} for ${missing.join(', ')}`);
  }
  return `${specs.length} specs on both phones`;
}
