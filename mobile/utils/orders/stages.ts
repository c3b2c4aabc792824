import type { OrderRead, OrderStage } from '@jaras/api-client';

import type { Tone } from '@/constants/theme';
import { t } from '@/services/i18n';

export const STAGE_TONES: Record<OrderStage, Tone> = {
  new: 'amber',
  preparing: 'blue',
  ready: 'purple',
  out_for_delivery: 'purple',
  delivered: 'green',
  picked_up: 'green',
  rejected: 'red',
  cancelled: 'red',
};

const STAGE_SEQUENCES = {
  delivery: ['preparing', 'ready', 'out_for_delivery', 'delivered'],
  pickup: ['preparing', 'ready', 'picked_up'],
} as const;

type ForwardStage = (typeof STAGE_SEQUENCES)[OrderRead['fulfilment']][number];

export function getStageLabel(stage: OrderStage): string {
  return t(`orders.stages.${stage}`);
}

/** The stage in which `order` ends if the store does not fulfil it. */
export function getRefusalStage({ stage }: OrderRead): 'rejected' | 'cancelled' {
  return stage === 'new' ? 'rejected' : 'cancelled';
}

/** The stages between the current one and completion, in order; none for a closed order. */
export function getRemainingStages({ stage, fulfilment, closedAt }: OrderRead): ForwardStage[] {
  const sequence = STAGE_SEQUENCES[fulfilment];
  return closedAt ? [] : sequence.slice(sequence.findIndex((entry) => entry === stage) + 1);
}
