import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

type Fixtures = {
  /** Console errors, uncaught exceptions and 5xx responses. Any entry fails the test. */
  browserErrors: string[];
  /** Opens a page with storage of its own, as another user's device. */
  openDevice: () => Promise<Page>;
};

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack || webError.error().message),
  );
  context.on('response', (response) => {
    if (response.status() >= 500) errors.push(`${response.status()} from ${response.url()}`);
  });
  context.on('console', (message) => {
    // Chromium itself logs each refused or offline request, which the app handles.
    const isNetworkLog = /^Failed to load resource|^WebSocket connection to/.test(message.text());
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });
}

export const test = baseTest.extend<Fixtures>({
  browserErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  openDevice: async ({ browser, browserErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, browserErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
