import { parseArgs } from 'node:util';
import { DEFAULT_PORT } from './origins';
import { readSubjectsFile } from './readSubjectsFile';
import { serveStandIn } from './serve';

const LAST_PORT = 65534;

const USAGE = `Usage: npm run stand-in -- [--port N] [--subjects FILE]

Serves a simulated WaniKani on 127.0.0.1, with a demo learner, until stopped.

  --port N         The API's port (${DEFAULT_PORT}); images and audio use the next. 0 takes any free ports.
  --subjects FILE  A JSON array of subjects as the API serves them, in place of the sample course.
  --help           Show this.`;

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      subjects: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (!/^\d+$/.test(values.port) || Number(values.port) > LAST_PORT) {
    throw new Error(`--port takes a number from 0 to ${LAST_PORT}, not "${values.port}".`);
  }
  const { apiUrl, filesOrigin, sampleToken } = await serveStandIn({
    port: Number(values.port),
    subjects: values.subjects === undefined ? undefined : readSubjectsFile(values.subjects),
  });
  console.log(`API:   ${apiUrl}\nFiles: ${filesOrigin}\nToken: ${sampleToken}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
