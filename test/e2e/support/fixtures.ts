import { test as baseTest, expect } from '@playwright/test';

import { installPausedClock } from './clock';

type Fixtures = {
  pausedClock: void;
  requestGuard: void;
  pageErrorGuard: void;
};

/** The document of a route, or a static file of the export. */
function isAppFile(url: URL, resourceType: string, baseURL: string | undefined): boolean {
  if (url.origin !== baseURL) return false;
  return resourceType === 'document' || /^\/(_expo\/|assets\/|favicon\.ico$)/.test(url.pathname);
}

export const test = baseTest.extend<Fixtures>({
  /** Time passes only when a test advances it, so the machine's load changes no result. */
  pausedClock: [
    async ({ context }, runTest) => {
      await installPausedClock(context);
      await runTest();
    },
    { auto: true },
  ],

  requestGuard: [
    async ({ context, page, baseURL }, runTest) => {
      const unexpectedUrls: string[] = [];
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (!isAppFile(url, request.resourceType(), baseURL)) unexpectedUrls.push(url.href);
      });
      page.on('websocket', (socket) => unexpectedUrls.push(socket.url()));
      await runTest();
      expect(unexpectedUrls, "requests beyond the app's own files").toEqual([]);
    },
    { auto: true },
  ],

  pageErrorGuard: [
    async ({ page }, runTest) => {
      const messages: string[] = [];
      page.on('pageerror', ({ message }) => messages.push(message));
      await runTest();
      expect(messages, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
