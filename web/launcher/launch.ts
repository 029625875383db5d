import { listen } from '../../stand-in/listen';
import { appRoutes } from './appRoutes';
import { isLoopback, type Options } from './options';
import { sampleRoutes, sampleStateFile } from './sampleRoutes';

/** Serves the built app in `appDir` on loopback. */
export async function launch(appDir: string, { service, port }: Pick<Options, 'service' | 'port'>) {
  const { origin, answerWith, close } = await listen(port);
  const routes =
    service.kind === 'sample'
      ? sampleRoutes(appDir, origin, port === 0 ? undefined : sampleStateFile(port))
      : appRoutes(appDir, { apiUrl: service.url });
  // A site that points its own name at 127.0.0.1 must not be served.
  answerWith(request =>
    isLoopback(new URL(request.url).hostname)
      ? routes.fetch(request)
      : new Response('This app is served only as 127.0.0.1 or localhost.', { status: 403 }),
  );
  return { origin, close };
}
