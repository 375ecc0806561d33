import { test as base, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in any page, and on a request to another origin. */
export const test = base.extend({
  async context({ context, baseURL }, use) {
    const faults: string[] = [];
    const isForeign = (url: URL) => /^(http|ws)s?:$/.test(url.protocol) && url.host !== new URL(baseURL).host;
    context.on('weberror', (failure) =>
      faults.push(`Page error: ${failure.error().stack || failure.error()}`),
    );
    context.on('request', (request) => {
      if (isForeign(new URL(request.url()))) faults.push(`Request to ${request.url()}`);
    });
    await use(context);
    expect(faults).toEqual([]);
  },
});
