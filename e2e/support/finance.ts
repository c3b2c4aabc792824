import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { marketplaceRequest, type Member, signInDemoOwner } from './actors';

export function recordLedgerEntry(
  owner: Member,
  type: api.LedgerEntryCreate['type'],
  amount: string,
) {
  return api.createLedgerEntry(
    owner.storeId,
    { type, amount, requestId: randomUUID() },
    marketplaceRequest,
  );
}

/** The seeded store's owner, with its latest invoice and that invoice's month. */
export async function loadInvoicedMonth() {
  const owner = await signInDemoOwner();
  const [invoice] = (await api.listInvoices(owner.storeId, {}, owner.request)).items;
  return { owner, invoice, month: invoice.periodStart.slice(0, 7) };
}

/** Presses a print or share button, whose file the preview downloads. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}
