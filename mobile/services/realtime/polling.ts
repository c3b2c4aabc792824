import type { Query } from '@tanstack/react-query';

import { queryClient } from '@/services/queryClient';

function refetchQueries(predicate: (query: Query) => boolean): void {
  void queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

function isPolled({ meta }: Query): boolean {
  return meta?.isPolled === true;
}

export function refetchPolledQueries(): void {
  refetchQueries(isPolled);
}

/** If the refetch after a reconnection fails, no later frame brings what the query has missed. */
export function refetchFailedQueries(): void {
  refetchQueries((query) => isPolled(query) && query.state.error?.isTransient === true);
}
