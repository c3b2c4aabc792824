import type { Adapters } from '@/adapters';

import { previewPush, previewSound } from './alerts';
import { previewFiles } from './files';
import { PreviewDateTimeDialog } from './PreviewDateTimeDialog';
import { PreviewMap } from './PreviewMap';
import { PREVIEW_STORAGE_KEYS } from './storageKeys';

export const previewAdapters: Adapters = {
  tokenStorage: {
    loadToken: async () => localStorage.getItem(PREVIEW_STORAGE_KEYS.token),
    saveToken: async (token) => localStorage.setItem(PREVIEW_STORAGE_KEYS.token, token),
    deleteToken: async () => localStorage.removeItem(PREVIEW_STORAGE_KEYS.token),
  },
  files: previewFiles,
  push: previewPush,
  sound: previewSound,
  reportCrash: (error) => window.reportError(error),
  async applyLayoutDirection(isRtl) {
    const direction = isRtl ? 'rtl' : 'ltr';
    if (document.documentElement.dir !== direction) {
      localStorage.setItem(PREVIEW_STORAGE_KEYS.direction, direction);
      location.reload();
    }
  },
  MapCanvas: PreviewMap,
  DateTimeDialog: PreviewDateTimeDialog,
};
