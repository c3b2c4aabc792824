export function useCatalogSync(): void {}
