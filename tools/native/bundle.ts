import { readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { ROOT, run, runReactNative, type Platform } from './run';

const STRAY_MODULES = [
  // Of the project's own files, only the entry, src/ and the manifests that give its name and version belong.
  /^(?!index\.js$|(app|package)\.json$|src\/|node_modules\/|__prelude__$)/,
  /^src\/.*\.(web|worker|test)\.tsx?$/,
  /^node_modules\/(react-native-web|react-dom|@sqlite\.org|hono|@hono|fast-check)\//,
  // Metro does not tree-shake, so this would bring every icon.
  /^node_modules\/lucide-react-native\/dist\/\w+\/(lucide-react-native|icons\/index)\./,
];
const STAND_IN_TRACES = ['127.0.0.1:4180', '/sample-token'];

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const megabytes = (file: string) => `${(statSync(file).size / 1e6).toFixed(2)} MB`;

function modulesIn(sourceMap: string) {
  const { sections } = JSON.parse(readFileSync(sourceMap, 'utf8')) as {
    sections: { map: { sources: string[] } }[];
  };
  return sections
    .flatMap(({ map }) => map.sources)
    .map(file => relative(ROOT, resolve(ROOT, file)).replaceAll('\\', '/'));
}

/** Makes a release bundle, looks at what is in it, and compiles it to Hermes bytecode. */
export async function checkBundle(platform: Platform, scratch: string) {
  const bundle = join(scratch, `${platform}.js`);
  await runReactNative(
    [
      ...['bundle', '--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ],
    // Switched on, to show that a release bundle ignores it.
    { STAND_IN: '1' },
  );

  const modules = modulesIn(`${bundle}.map`);
  const code = readFileSync(bundle, 'utf8');
  const strays = [
    ...modules.filter(file => STRAY_MODULES.some(pattern => pattern.test(file))),
    ...STAND_IN_TRACES.filter(trace => code.includes(trace)),
  ];
  if (strays.length > 0) throw new Error(`This must not reach a phone:\n${strays.join('\n')}`);

  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) throw new Error(`Hermes has no compiler for ${process.platform}.`);
  const bytecode = join(scratch, `${platform}.hbc`);
  await run(join(ROOT, 'node_modules/hermes-compiler/hermesc', compiler), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    bundle,
  ]);
  return `${modules.length} modules, ${megabytes(bundle)} as JavaScript, ${megabytes(bytecode)} as bytecode`;
}
