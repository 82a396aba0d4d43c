import { test as base, expect } from '@playwright/test';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
/** Logged for refused requests and lost connections, which tests cause on purpose. */
const NETWORK_ERROR_PATTERNS = [
  /^Failed to load resource/,
  /Could not reach Cloud Firestore backend/,
  // The page's Content Security Policy blocks the image with which Firestore probes the network.
  /cleardot\.gif.*Content Security Policy/,
];

function isExternal(url) {
  return url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname);
}

async function recordProblems(context, problems) {
  context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    const text = message.text();
    const isNetworkError = NETWORK_ERROR_PATTERNS.some((pattern) => pattern.test(text));
    if (message.type() === 'error' && !isNetworkError) problems.push(`console.error: ${text}`);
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
