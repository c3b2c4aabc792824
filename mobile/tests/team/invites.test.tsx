import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { STORE_ID } from '../support/account';
import { api, getRequestBodies } from '../support/api';
import { fillFields } from '../support/fields';
import { pressControl, receiveFrame, renderApp } from '../support/renderApp';
import { expectReusedRequestId } from '../support/retries';
import { buildInvite, buildMember, mockTeam } from '../support/team';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const INVITES_URL = `/stores/${STORE_ID}/invites`;

async function renderInvite() {
  await renderApp('/team');
  await pressControl(/K7M2QX/);
}

beforeEach(() => mockTeam([], [buildInvite()]));

test('a new invite has the default permissions and shows its code', async () => {
  api.onPost(INVITES_URL).reply(200, buildInvite());
  await renderApp('/team/invites/new');

  await pressControl('Create invite code');

  expect(getRequestBodies('post', INVITES_URL)).toMatchObject([
    { permissions: ['orders', 'products', 'reviews'] },
  ]);
  expect(screen.getByLabelText('K 7 M 2 Q X')).toBeOnTheScreen();
});

describe('after a creation that timed out', () => {
  beforeEach(async () => {
    api.onPost(INVITES_URL).timeout();
    await renderApp('/team/invites/new');
    await pressControl('Create invite code');
  });

  test('a retry reuses the requestId', async () => {
    await pressControl('Create invite code');

    expectReusedRequestId(INVITES_URL);
  });

  test('other permissions get a new requestId', async () => {
    await pressControl('Products', 'switch');
    await pressControl('Create invite code');

    const [firstBody, secondBody] = getRequestBodies('post', INVITES_URL);
    expect(secondBody.requestId).not.toBe(firstBody.requestId);
  });
});

test("the expiry is in the store's time zone", async () => {
  await renderApp('/team');

  expect(screen.getByText('Expires 18 Jan at 12:00 PM')).toBeOnTheScreen();
});

test('Copy copies only the code', async () => {
  await renderInvite();

  await pressControl('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
});

test("Share sends the store's name and the code", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderInvite();

  await pressControl('Share');

  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringMatching(/Bayt Al Shawarma.*\nK7M2QX/),
  });
});

test('an e-mailed invite shows its recipient', async () => {
  const sentInvite = buildInvite({ email: 'omar@example.com' });
  api.onPost('/invites/invite-1/email', { email: sentInvite.email }).reply(200, sentInvite);
  await renderInvite();
  await fillFields({ 'Their e-mail': ' omar@example.com ' });
  mockTeam([], [sentInvite]);

  await pressControl('Send by e-mail');

  expect(screen.getByText('Last sent to omar@example.com')).toBeOnTheScreen();
});

test('a revocation returns to the list without the invite', async () => {
  api.onDelete('/invites/invite-1').reply(204);
  await renderInvite();
  await pressControl('Revoke invite');
  mockTeam([]);

  await pressControl('Revoke');

  expect(screen.getByText("It's just you so far")).toBeOnTheScreen();
});

test('a redeemed invite becomes a member at once', async () => {
  await renderApp('/team');
  mockTeam([buildMember()]);

  await receiveFrame({ type: 'team.updated', data: { storeId: STORE_ID } });

  expect(screen.getByText('Omar')).toBeOnTheScreen();
  expect(screen.queryByText('K7M2QX')).toBeNull();
});
