import type { HttpBindings } from '@hono/node-server';
import { join } from 'node:path';
import { serveFile } from '../../stand-in/api/files';
import type { SubjectResource } from '../../stand-in/course/subjectResource';
import { listen } from '../../stand-in/listen';
import { createStandIn, type StandInOptions } from '../../stand-in/standIn';
import { appRoutes } from '../../web/launcher/appRoutes';
import { BUILD_DIR } from './build';

export type Course = (filesOrigin: string) => readonly SubjectResource[];
export type StandInSettings = Omit<StandInOptions, 'subjects' | 'apiOrigin' | 'filesOrigin'>;

/** Stands between the app and the stand-in. Null drops the connection. */
export type Interceptor = (
  request: Request,
  answer: () => Promise<Response>,
) => Response | null | Promise<Response | null>;

/** The app, the API and the file host, each on an origin of its own, as with the real service. */
export async function startServers(course: Course, settings: StandInSettings) {
  const state = {
    online: true,
    intercept: ((_, answer) => answer()) as Interceptor,
    sampleToken: undefined as string | undefined,
  };

  async function serve(handle: (request: Request) => ReturnType<Interceptor>) {
    const listener = await listen(0);
    listener.answerWith(async (request, node?: HttpBindings) => {
      const response = state.online ? await handle(request) : null;
      if (!response) node?.incoming.socket.destroy();
      return response ?? new Response(null, { status: 503 });
    });
    return listener;
  }

  const api = await serve(request => state.intercept(request, () => standIn.serveApi(request)));
  const files = await serve(request => state.intercept(request, async () => serveFile(request)));
  const standIn = createStandIn({
    ...settings,
    subjects: course(files.origin),
    apiOrigin: api.origin,
    filesOrigin: files.origin,
  });
  const app = await serve(request =>
    appRoutes(join(BUILD_DIR, 'app'), {
      apiUrl: standIn.apiUrl,
      filesOrigin: files.origin,
      sampleToken: state.sampleToken,
    }).fetch(request),
  );

  const all = [app, api, files];
  return {
    state,
    standIn,
    appOrigin: app.origin,
    origins: all.map(server => server.origin),
    close: () => Promise.all(all.map(server => server.close())),
  };
}

export type Servers = Awaited<ReturnType<typeof startServers>>;
