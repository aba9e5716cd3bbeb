import { test as base, expect } from '@playwright/test';
import { connect } from './api.ts';
import { startDemoServer } from './demo-server.ts';

export { expect };

export const test = base.extend<
  { noPageErrors: void },
  { serverUrl: string; api: ReturnType<typeof connect> }
>({
  serverUrl: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startDemoServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  api: [({ serverUrl }, provide) => provide(connect(serverUrl)), { scope: 'worker' }],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),

  /** Fails a test in which the app threw, or broke its content security policy. */
  noPageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(String(event.error().stack)));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text());
      });
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
