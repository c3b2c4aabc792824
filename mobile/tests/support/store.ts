import type { SetupProgress } from '@jaras/api-client';

import { STORE_URL } from './account';
import { api } from './api';

export function mockSetupProgress(overrides: Partial<SetupProgress> = {}) {
  const progress = { hasSavedHours: false, hasProduct: false, hasZone: false, hasOrder: false };
  api.onGet(`${STORE_URL}/setup-progress`).reply(200, { ...progress, ...overrides });
}
