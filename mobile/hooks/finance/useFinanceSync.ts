export function useFinanceSync(): void {}
