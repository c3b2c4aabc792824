import type { Fulfilment, OrderStage } from '@jaras/api-client';

import type { chat } from '@/locales/en/chat';
import { t } from '@/services/i18n';

type QuickReplyKey = keyof typeof chat.quickReplies;

const REPLY_KEYS_BY_STAGE: Record<OrderStage, QuickReplyKey[]> = {
  new: ['received', 'itemUnavailable'],
  preparing: ['preparing', 'runningLate', 'itemUnavailable'],
  ready: ['ready', 'awaitingPickup'],
  out_for_delivery: ['onTheWay', 'driverArrived', 'confirmAddress', 'runningLate'],
  delivered: ['thanks', 'askFeedback'],
  picked_up: ['thanks', 'askFeedback'],
  rejected: ['apology'],
  cancelled: ['apology'],
};
const READY_DELIVERY_KEYS: QuickReplyKey[] = ['leavingSoon', 'runningLate', 'confirmAddress'];

export function getQuickReplies(stage: OrderStage, fulfilment: Fulfilment): string[] {
  const isAwaitingDriver = stage === 'ready' && fulfilment === 'delivery';
  const keys = isAwaitingDriver ? READY_DELIVERY_KEYS : REPLY_KEYS_BY_STAGE[stage];
  return keys.map((key) => t(`chat.quickReplies.${key}`));
}
