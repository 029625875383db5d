import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import type { CreateGrader } from './grader';

const USAGE = 'Usage: npm run grade -- answers --subjects FILE, or npm run grade -- strokes';

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { subjects: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const [name] = positionals;
  if (name !== 'answers' && name !== 'strokes') throw new Error(USAGE);
  const { createGrader } = (await import(`./${name}.ts`)) as { createGrader: CreateGrader };
  const grade = await createGrader({ subjectsFile: values.subjects });

  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (!line.trim()) continue;
    try {
      console.log(JSON.stringify(await grade(JSON.parse(line.trim()))));
    } catch (error) {
      // A bad line still gets a line, so that the output stays in step with the input.
      console.log(JSON.stringify({ error: `Line ${lineNumber}: ${(error as Error).message}` }));
      process.exitCode = 1;
    }
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
