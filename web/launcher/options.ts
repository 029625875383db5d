import { parseArgs } from 'node:util';

const REAL_API = 'https://api.wanikani.com/v2';

// Browser data belongs to an origin, so each service keeps a port of its own.
const REAL_PORT = 7341;
const SAMPLE_PORT = 7342;

export const HELP = `Usage: kanji-vocabulary-study [options]

Serves Kanji Vocabulary Study to this computer's browser.

  --sample    Use the sample course, which needs no account and no network
  --port N    Port to serve on (default ${REAL_PORT}, or ${SAMPLE_PORT} with --sample; 0 for any free one).
              The browser keeps separate data for each port
  --api URL   Address of the API (default ${REAL_API})
  --no-open   Do not open the browser
  --help      Show this text`;

export interface Options {
  service: { kind: 'sample' } | { kind: 'api'; url: string };
  port: number;
  open: boolean;
  help: boolean;
}

export const isLoopback = (hostname: string) => ['127.0.0.1', 'localhost'].includes(hostname);

/** Throws an error whose message says which flag is wrong. */
export function parseOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: {
      sample: { type: 'boolean' },
      port: { type: 'string' },
      api: { type: 'string' },
      'no-open': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { sample, port, api } = values;
  if (sample && api !== undefined) throw new Error('Give --sample or --api, not both.');
  const defaultPort = sample ? SAMPLE_PORT : REAL_PORT;
  return {
    service: sample ? { kind: 'sample' } : { kind: 'api', url: parseApiUrl(api ?? REAL_API) },
    port: port === undefined ? defaultPort : parsePort(port),
    open: !values['no-open'],
    help: values.help ?? false,
  };
}

function parsePort(text: string) {
  if (/^\d+$/.test(text.trim()) && Number(text) <= 65_535) return Number(text);
  throw new Error(`--port takes a whole number from 0 to 65535, not "${text}".`);
}

function parseApiUrl(text: string) {
  const url = URL.canParse(text) ? new URL(text) : null;
  // The host goes into the content security policy, which can name nothing but these characters.
  if (!url || !/^https?:$/.test(url.protocol) || !/^[a-z\d.-]+$/.test(url.hostname)) {
    throw new Error(
      `--api takes an address such as ${REAL_API}, with a host name or IPv4 address.`,
    );
  }
  if (url.protocol === 'http:' && !isLoopback(url.hostname)) {
    throw new Error(
      '--api must use https, unless it is 127.0.0.1 or localhost: it gets your token.',
    );
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('--api takes an address with no user name, password, query or fragment.');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}
