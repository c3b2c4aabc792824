import { httpClient } from '@jaras/api-client';
import { expect } from '@playwright/test';

/** Waits for the first e-mail to `recipient`, and returns its body and the code in it. */
export async function waitForMail(recipient: string) {
  const fetchMails = async () =>
    (await httpClient.get<{ body: string }[]>('/dev/mails', { params: { recipient } })).data;
  await expect.poll(fetchMails).not.toEqual([]);
  const [{ body }] = await fetchMails();
  return { body, code: body.match(/^[A-Z\d]{6}$/m)![0] };
}
