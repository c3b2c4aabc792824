/** The preview's own `localStorage` keys. End-to-end tests set them before the page loads. */
export const PREVIEW_STORAGE_KEYS = {
  alertPermission: 'jaras-preview/alert-permission',
  apiUrl: 'jaras-preview/api-url',
  direction: 'jaras-preview/direction',
  token: 'jaras-preview/token',
} as const;
