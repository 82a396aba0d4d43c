import { test as base, expect } from '@playwright/test';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
// Chromium logs every refused or failed request, which tests cause on purpose.
const NETWORK_LOG_PREFIX = 'Failed to load resource';

function isExternal(url) {
  return url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname);
}

async function recordProblems(context, problems) {
  context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
      problems.push(`console.error: ${message.text()}`);
    }
  });
  await context.route(isExternal, (route) => {
    problems.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
}

/** Fails a test on a console error, an uncaught exception or a request that leaves loopback. */
export const test = base.extend({
  context: async ({ context }, provide) => {
    const problems = [];
    await recordProblems(context, problems);
    await provide(context);
    expect(problems).toEqual([]);
  },
  /** A page with storage of its own, as on another phone. */
  secondDevice: async ({ browser }, provide) => {
    const problems = [];
    const context = await browser.newContext();
    await recordProblems(context, problems);
    await provide(await context.newPage());
    await context.close();
    expect(problems).toEqual([]);
  },
});
