import type { SetupProgress } from '@jaras/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { STORE_URL } from './account';
import { api } from './api';

export function mockSetupProgress(overrides: Partial<SetupProgress> = {}) {
  const progress = { hasSavedHours: false, hasProduct: false, hasZone: false, hasOrder: false };
  api.onGet(`${STORE_URL}/setup-progress`).reply(200, { ...progress, ...overrides });
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
