import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { createCustomer, createOwner, submitOrder } from './actors';

const PHOTO_PATH = path.join(__dirname, '../../dev/jaras_dev/seed/pictures/chicken-wrap.png');

/** A new store with one open order, and the calls that each side of its chat can make. */
export async function createConversation(customerName?: string) {
  const [owner, customer] = await Promise.all([createOwner(), createCustomer(customerName)]);
  const order = await submitOrder(customer, owner);
  return {
    owner,
    customer,
    order,
    chatPath: `/orders/${order.id}/chat`,
    sendAsCustomer: (text: string) =>
      api.sendCustomerMessage(order.id, { clientId: randomUUID(), text }, customer.request),
    sendAsStore: (text: string) =>
      api.sendMessage(order.id, { clientId: randomUUID(), text }, owner.request),
    listAsCustomer: async () =>
      (await api.listCustomerMessages(order.id, {}, customer.request)).items,
  };
}

export async function attachPhoto(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('common.photo.add') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('common.photo.gallery') }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByText(t('chat.photo.attached')).waitFor();
}

export async function submitMessage(page: Page, t: TFunction, text: string) {
  await page.getByRole('textbox', { name: t('chat.message') }).fill(text);
  await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
}
