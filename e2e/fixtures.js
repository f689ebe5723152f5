import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Every test also fails on a console warning, an uncaught error or a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, runTest) => {
    const violations = [];
    page.on('pageerror', (error) => violations.push(`Uncaught ${error}`));
    page.on('console', (message) => {
      const isSimulated = message.text().includes('Simulated failure');
      if (['warning', 'error'].includes(message.type()) && !isSimulated) {
        violations.push(`Console ${message.type()}: ${message.text()}`);
      }
    });
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) {
        violations.push(`Cross-origin request: ${request.url()}`);
      }
    });

    await runTest(page);

    expect(violations).toEqual([]);
  },
});
