import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { serveFile } from './api/files';
import { sampleCourse } from './course/sampleCourse';
import type { SubjectResource } from './course/subjectResource';
import { listen, type Listener } from './listen';
import type { Settings } from './service/service';
import { createStandIn } from './standIn';
import { openStateFile } from './stateFile';

type Course = readonly SubjectResource[];

export interface ServeOptions extends Partial<Settings> {
  /** 0 takes any free port. */
  port: number;
  /** `port + 1` by default, or any free port when `port` is 0. */
  filesPort?: number;
  /** The sample course by default. A function is given the file host's origin. */
  subjects?: Course | ((filesOrigin: string) => Course);
  /** Where the demo learner is kept between runs. */
  stateFile?: string;
}

function start(api: Listener, files: Listener, options: ServeOptions) {
  const { subjects: course = sampleCourse, stateFile, ...settings } = options;
  const filesOrigin = files.origin;
  const subjects = typeof course === 'function' ? course(filesOrigin) : course;
  const standIn = createStandIn({ ...settings, subjects, apiOrigin: api.origin, filesOrigin });

  const file = stateFile === undefined ? null : openStateFile(stateFile, subjects);
  const saved = file?.load();
  const demo = saved ? standIn.restoreAccount(saved) : standIn.createAccount({ preset: 'demo' });
  const save = () => file?.save(demo.snapshot());
  save();

  const app = new Hono()
    .use(compress({ encoding: 'gzip' }))
    .get('/sample-token', c => c.json({ token: demo.token }))
    .all('*', async c => {
      const response = await standIn.serveApi(c.req.raw);
      // Before the reply, so that the app never knows of a change that a restart would forget.
      if (response.ok && ['POST', 'PUT'].includes(c.req.method)) save();
      return response;
    });
  api.answerWith(app.fetch);
  files.answerWith(serveFile);
  return { standIn, demo, save };
}

/** The stand-in over HTTP, on the loopback address only, with a demo learner. */
export async function serveStandIn(options: ServeOptions) {
  const { port, filesPort = port === 0 ? 0 : port + 1 } = options;
  const api = await listen(port);
  let files: Listener | undefined;
  const stopListening = () => Promise.all([api.close(), files?.close()]);
  try {
    files = await listen(filesPort);
    const { standIn, demo, save } = start(api, files, options);
    return {
      standIn,
      apiUrl: standIn.apiUrl,
      filesOrigin: standIn.filesOrigin,
      sampleAccount: demo,
      sampleToken: demo.token,
      async close() {
        await stopListening();
        save();
      },
    };
  } catch (error) {
    await stopListening();
    throw error;
  }
}
