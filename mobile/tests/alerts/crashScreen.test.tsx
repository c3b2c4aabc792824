import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { testAdapters } from '../support/adapters';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/components/alerts/NewOrderBanner', () => ({
  NewOrderBanner() {
    throw new Error('Render failure');
  },
}));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

test('a render error is reported and shows a translated screen', async () => {
  await renderApp('/notifications', { language: 'ar' });

  expect(screen.getByText('توقف جرس عن العمل')).toBeOnTheScreen();
  expect(testAdapters.reportCrash).toHaveBeenCalledWith(new Error('Render failure'));
});

test('the error screen restarts the app', async () => {
  await renderApp('/notifications');

  await pressControl('Restart Jaras');

  expect(reloadAppAsync).toHaveBeenCalled();
});
