import type { BrowserContext } from '@playwright/test';

/** Lists what no test may cause, in any tab. `origins` may grow during the test. */
export async function watch(context: BrowserContext, origins: string[]) {
  const problems: string[] = [];
  context.on('weberror', event => problems.push(`Page error: ${event.error().stack}`));
  context.on('request', request => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && !origins.includes(origin)) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
  await context.exposeFunction('reportViolation', (what: string) =>
    problems.push(`Policy violation: ${what}`),
  );
  await context.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', event =>
      (window as any).reportViolation(`${event.effectiveDirective} ${event.blockedURI}`),
    ),
  );
  return problems;
}
