import envPaths from 'env-paths';
import { Hono } from 'hono';
import { join } from 'node:path';
import { serveFile } from '../../stand-in/api/files';
import { sampleCourse } from '../../stand-in/course/sampleCourse';
import { createStandIn } from '../../stand-in/standIn';
import { openStateFile } from '../../stand-in/stateFile';
import { appRoutes } from './appRoutes';

/** One for each port, as the browser's data is. */
export const sampleStateFile = (port: number) =>
  join(envPaths('kanji-vocabulary-study', { suffix: '' }).cache, `sample-${port}.json`);

/**
 * The app with the stand-in's API and files, all on one origin: so their addresses are the same at
 * each restart, and take no port that another demo might want.
 */
export function sampleRoutes(appDir: string, origin: string, stateFile: string | null) {
  const subjects = sampleCourse(origin);
  const standIn = createStandIn({ subjects, apiOrigin: origin, filesOrigin: origin });
  const file = stateFile === null ? null : openStateFile(stateFile, subjects);
  const saved = file?.load();
  const learner = saved ? standIn.restoreAccount(saved) : standIn.createAccount({ preset: 'demo' });
  file?.save(learner.snapshot());

  const service = { apiUrl: standIn.apiUrl, filesOrigin: origin, sampleToken: learner.token };
  return new Hono()
    .all('/v2/*', async ({ req }) => {
      const response = await standIn.serveApi(req.raw);
      if (response.ok && ['POST', 'PUT'].includes(req.method)) file?.save(learner.snapshot());
      return response;
    })
    .route('/', appRoutes(appDir, service))
    .notFound(({ req }) => serveFile(req.raw));
}
