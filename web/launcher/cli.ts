#!/usr/bin/env node
import { join } from 'node:path';
import open from 'open';
import { launch } from './launch';
import { HELP, parseOptions } from './options';

async function main() {
  const options = parseOptions(process.argv.slice(2));
  if (options.help) return console.log(HELP);

  const { origin } = await launch(join(import.meta.dirname, 'app'), options);
  console.log(`Kanji Vocabulary Study is at ${origin}/`);
  if (options.service.kind === 'sample') console.log('There, choose "Try the sample course".');
  console.log('Press Ctrl+C to stop.');
  if (options.open) await open(origin).catch(() => console.log('Open that address in a browser.'));
}

main().catch((error: Error) => {
  console.error(
    `${error.message}\nSee kanji-vocabulary-study --help for --port and the other options.`,
  );
  process.exit(1);
});
