export function useTeamSync(): void {}
