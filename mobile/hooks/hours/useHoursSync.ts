export function useHoursSync(): void {}
