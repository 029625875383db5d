import { createAccount, restoreAccount, type AccountOptions } from './accounts/createAccount';
import type { Snapshot } from './accounts/snapshot';
import { api } from './api/api';
import { serveFile } from './api/files';
import type { SubjectResource } from './course/subjectResource';
import { DEFAULT_API_ORIGIN, DEFAULT_FILES_ORIGIN } from './origins';
import { createCatalogue } from './service/catalogue';
import { followEdit } from './service/lifeEvents';
import type { Service, Settings } from './service/service';

export type { Account } from './accounts/account';

export interface StandInOptions extends Partial<Settings> {
  subjects: readonly SubjectResource[];
  apiOrigin?: string;
  filesOrigin?: string;
}

/** A simulated WaniKani, in process. */
export function createStandIn({
  subjects,
  now = () => Date.now(),
  apiOrigin = DEFAULT_API_ORIGIN,
  filesOrigin = DEFAULT_FILES_ORIGIN,
  rateLimit = 60,
  pageSize,
  missingPermissionStatus = 401,
  exposeHeaders = false,
}: StandInOptions) {
  const catalogue = createCatalogue(subjects, now);
  const service: Service = {
    apiUrl: `${apiOrigin}/v2`,
    now,
    rateLimit,
    pageSize,
    missingPermissionStatus,
    exposeHeaders,
    catalogue,
    learners: [],
    tokens: new Map(),
  };

  function publish(resource: SubjectResource) {
    const subject = catalogue.publish(resource);
    for (const learner of service.learners) followEdit(learner, subject);
    return subject;
  }

  const serveApi = async (request: Request) => api.fetch(request, service);

  return {
    apiUrl: service.apiUrl,
    filesOrigin,
    /** Answers for the API under whatever host name the request used. */
    serveApi,
    /** Like the global `fetch`, on a network that holds only the API and the file host. */
    async fetch(input: string | URL | Request, init?: RequestInit) {
      const request = new Request(input, init);
      request.signal.throwIfAborted();
      const { origin } = new URL(request.url);
      if (origin === apiOrigin) return serveApi(request);
      if (origin === filesOrigin) return serveFile(request);
      throw new TypeError(`The stand-in does not serve ${origin}`);
    },
    createAccount: (options?: AccountOptions) => createAccount(service, options),
    restoreAccount: (snapshot: Snapshot) => restoreAccount(service, snapshot),
    /** In ascending id, hidden ones included. */
    subjects: () => catalogue.all(),
    subject: (id: number) => catalogue.get(id),
    /** Changes fields of a subject's `data`, as an editor would. */
    editSubject(id: number, patch: Partial<SubjectResource['data']>) {
      const subject = catalogue.get(id);
      return publish({ ...subject, data: { ...subject.data, ...patch } } as SubjectResource);
    },
    addSubject: publish,
  };
}

export type StandIn = ReturnType<typeof createStandIn>;
