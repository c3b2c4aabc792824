import { create } from 'zustand';

import type { AlertTarget } from '@/utils/alerts/alertTargets';

interface AlertState {
  /** The orders that were unanswered when the user muted the alarm; null while it is not muted. */
  mutedOrderIds: string[] | null;
  /** What the user asked to open. `useAlertNavigation` takes it from here. */
  pendingTarget: AlertTarget | null;
}

export const useAlertStore = create<AlertState>(() => ({
  mutedOrderIds: null,
  pendingTarget: null,
}));

export function muteAlarm(orderIds: string[]): void {
  useAlertStore.setState({ mutedOrderIds: orderIds });
}

export function unmuteAlarm(): void {
  useAlertStore.setState({ mutedOrderIds: null });
}

export function openAlertTarget(target: AlertTarget): void {
  useAlertStore.setState({ pendingTarget: target });
}

export function resetAlertState(): void {
  useAlertStore.setState(useAlertStore.getInitialState());
}
