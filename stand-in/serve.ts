import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { serveFile } from './api/files';
import { sampleCourse } from './course/sampleCourse';
import type { SubjectResource } from './course/subjectResource';
import { openDemoService } from './demoService';
import { listen, type Listener } from './listen';
import type { Settings } from './service/service';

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
  const service = openDemoService(
    { ...settings, subjects, apiOrigin: api.origin, filesOrigin },
    stateFile,
  );
  const app = new Hono()
    .use(compress({ encoding: 'gzip' }))
    .get('/sample-token', c => c.json({ token: service.demo.token }))
    .all('*', c => service.serveApi(c.req.raw));
  api.answerWith(app.fetch);
  files.answerWith(serveFile);
  return service;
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
