export function useAlertSync(): void {}
