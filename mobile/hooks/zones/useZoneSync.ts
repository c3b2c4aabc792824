export function useZoneSync(): void {}
