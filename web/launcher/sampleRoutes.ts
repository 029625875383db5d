import envPaths from 'env-paths';
import { Hono } from 'hono';
import { join } from 'node:path';
import { serveFile } from '../../stand-in/api/files';
import { sampleCourse } from '../../stand-in/course/sampleCourse';
import { openDemoService } from '../../stand-in/demoService';
import { appRoutes } from './appRoutes';

/** One for each port, as the browser's data is. */
export const sampleStateFile = (port: number) =>
  join(envPaths('kanji-vocabulary-study', { suffix: '' }).cache, `sample-${port}.json`);

/**
 * The app with the stand-in's API and files, all on one origin: so their addresses are the same at
 * each restart, and take no port that another demo might want.
 */
export function sampleRoutes(appDir: string, origin: string, stateFile?: string) {
  const { standIn, demo, serveApi } = openDemoService(
    { subjects: sampleCourse(origin), apiOrigin: origin, filesOrigin: origin },
    stateFile,
  );
  const service = { apiUrl: standIn.apiUrl, filesOrigin: origin, sampleToken: demo.token };
  return new Hono()
    .all('/v2/*', ({ req }) => serveApi(req.raw))
    .route('/', appRoutes(appDir, service))
    .notFound(({ req }) => serveFile(req.raw));
}
