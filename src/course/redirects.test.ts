import { listen } from '../../stand-in/listen';
import { systemClock } from '../device/clock';
import { http as phoneHttp } from '../device/network/http';
import { http as browserHttp } from '../device/network/http.web';
import { failureOf } from './courseError';
import { createServiceClock } from './serviceClock';
import { createWaniKaniClient } from './waniKaniClient';

// Node's `fetch` stands in for each platform's, between two loopback servers.
describe.each([
  ['a phone', phoneHttp],
  ['a browser', browserHttp],
])('on %s', (_, http) => {
  test.each([302, 307])(
    'a %d to another origin is no reply, and takes no token there',
    async status => {
      const [service, other] = await Promise.all([listen(0), listen(0)]);
      const tokens: string[] = [];
      let reached = false;
      service.answerWith(() => {
        reached = true;
        return new Response(null, { status, headers: { Location: `${other.origin}/sign-in` } });
      });
      other.answerWith(({ headers }) => {
        if (headers.has('Authorization')) tokens.push(headers.get('Authorization')!);
        return Response.json({ error: 'Not found' }, { status: 404 });
      });
      const clock = createServiceClock(systemClock, 0);
      const api = createWaniKaniClient({ apiUrl: `${service.origin}/v2`, token: 'a', http, clock });
      const failure = await api.startLesson(1, null).catch(failureOf);
      await Promise.all([service.close(), other.close()]);
      expect({ reached, failure, tokens }).toEqual({
        reached: true,
        failure: { kind: 'unreachable' },
        tokens: [],
      });
    },
  );
});
