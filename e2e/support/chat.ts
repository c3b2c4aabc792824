import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';

import { createCustomer, createOwner, submitOrder } from './actors';
import { clickButton } from './controls';
import { chooseGalleryPhotos, getPicturePath } from './photos';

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
  await clickButton(page, t('common.photo.add'));
  await chooseGalleryPhotos(page, t, [getPicturePath('chicken-wrap')]);
  await page.getByText(t('chat.photo.attached')).waitFor();
}

export async function submitMessage(page: Page, t: TFunction, text: string) {
  await page.getByRole('textbox', { name: t('chat.message') }).fill(text);
  await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
}
