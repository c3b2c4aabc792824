import { expect, type Page } from '@playwright/test';

export function expectAlarm(page: Page, isOn: boolean) {
  return expect(page.locator('body[data-alarm]')).toHaveCount(isOn ? 1 : 0);
}

/** The title of the order's card on Orders. */
export function locateOrderTitle(page: Page, order: { number: number }) {
  return page.getByText(`#${order.number} · Layla`);
}
