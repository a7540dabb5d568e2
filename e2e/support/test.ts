import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { App } from './App';
import { Fingers } from './Fingers';

export { expect };
export { everyItem, itemLike, panelWith } from '../../src/__tests__/support/everyItem';
export { pointIn } from './Fingers';

export const test = base.extend<{ app: App; fingers: Fingers }>({
  /** Fails the test on a request that leaves this computer, and on an error in the console. */
  page: async ({ page, context, baseURL }, provide) => {
    const faults = [];
    await context.route(
      ({ origin }) => origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => faults.push(`WebSocket to ${socket.url()}`));
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    await provide(page);
    expect(faults).toEqual([]);
  },
  app: ({ page }, provide) => provide(new App(page)),
  fingers: async ({ page, context }, provide) =>
    provide(new Fingers(await context.newCDPSession(page))),
});

export async function expectAccessible(page) {
  // react-native-web takes the role off a sheet while a dialog covers it.
  const { violations } = await new AxeBuilder({ page })
    .exclude('[aria-modal]:not([role])')
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious).toEqual([]);
}
