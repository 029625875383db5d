import { createStandIn, type StandInOptions } from './standIn';
import { openStateFile } from './stateFile';

/** The stand-in with a demo learner, who is kept between runs if there is a file for it. */
export function openDemoService(options: StandInOptions, stateFile?: string) {
  const standIn = createStandIn(options);
  const file = stateFile === undefined ? null : openStateFile(stateFile, options.subjects);
  const saved = file?.load();
  const demo = saved ? standIn.restoreAccount(saved) : standIn.createAccount({ preset: 'demo' });
  const save = () => file?.save(demo.snapshot());
  save();

  async function serveApi(request: Request) {
    const response = await standIn.serveApi(request);
    // Before the reply, so that the app never knows of a change that a restart would forget.
    if (response.ok && ['POST', 'PUT'].includes(request.method)) save();
    return response;
  }

  return { standIn, demo, save, serveApi };
}
