import { useHasPermission } from '@/context/AccountContext';
import { useAlertPermission } from '@/hooks/alerts/useAlertPermission';

import { useSetupProgress } from './useSetupProgress';
import { useStore } from './useStore';

export interface SetupStep {
  name: 'hours' | 'product' | 'zone' | 'alerts';
  isDone: boolean;
}

/** The set-up steps that the member has permission for. Empty once the store has an order. */
export function useSetupSteps(): SetupStep[] {
  const { data: progress } = useSetupProgress();
  const { data: store } = useStore();
  const canEditSettings = useHasPermission('settings');
  const canEditProducts = useHasPermission('products');
  const alertPermission = useAlertPermission();
  if (!progress || !store || !alertPermission || progress.hasOrder) {
    return [];
  }
  const steps: (SetupStep | false)[] = [
    canEditSettings && { name: 'hours', isDone: progress.hasSavedHours },
    canEditProducts && { name: 'product', isDone: progress.hasProduct },
    canEditSettings && store.selfDeliveryEnabled && { name: 'zone', isDone: progress.hasZone },
    { name: 'alerts', isDone: alertPermission === 'granted' },
  ];
  return steps.filter((step) => step !== false);
}
