import { getGetSetupProgressQueryOptions } from '@jaras/api-client';
import { useQuery } from '@tanstack/react-query';

import { useHasPermission, useMembership } from '@/context/AccountContext';
import { PERSISTED_QUERY } from '@/services/queryPersistence';

import { useStore } from './useStore';

export interface SetupStep {
  name: 'hours' | 'product' | 'zone';
  isDone: boolean;
}

/** The set-up steps that the member has permission for. Empty once the store has an order. */
export function useSetupSteps(): SetupStep[] {
  const { data: progress } = useQuery({
    ...getGetSetupProgressQueryOptions(useMembership().storeId),
    ...PERSISTED_QUERY,
  });
  const { data: store } = useStore();
  const canEditSettings = useHasPermission('settings');
  const canEditProducts = useHasPermission('products');
  if (!progress || !store || progress.hasOrder) {
    return [];
  }
  const steps: (SetupStep | false)[] = [
    canEditSettings && { name: 'hours', isDone: progress.hasSavedHours },
    canEditProducts && { name: 'product', isDone: progress.hasProduct },
    canEditSettings && store.selfDeliveryEnabled && { name: 'zone', isDone: progress.hasZone },
  ];
  return steps.filter((step) => step !== false);
}
