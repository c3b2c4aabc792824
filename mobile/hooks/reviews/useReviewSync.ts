export function useReviewSync(): void {}
