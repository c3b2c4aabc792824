import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { applyLayoutDirection } from '@/adapters/device/layoutDirection';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([true, false])('a change to isRtl=%s sets both flags and reloads', async (isRtl) => {
  jest.replaceProperty(I18nManager, 'isRTL', !isRtl);
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await applyLayoutDirection(isRtl);

  expect(allowRtl).toHaveBeenCalledWith(isRtl);
  expect(forceRtl).toHaveBeenCalledWith(isRtl);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test.each([true, false])('an unchanged isRtl=%s does not reload', async (isRtl) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRtl);

  await applyLayoutDirection(isRtl);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

describe('on a host that ignores forceRTL', () => {
  test('start-up does not reload in a loop', async () => {
    await applyLayoutDirection(true);
    await applyLayoutDirection(true);

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('switching back still reloads, to replace the texts', async () => {
    await applyLayoutDirection(true);
    await applyLayoutDirection(false);

    expect(reloadAppAsync).toHaveBeenCalledTimes(2);
  });
});
