import type { OrderEventRead, OrderRead } from '@jaras/api-client';

import { t } from '@/services/i18n';
import { formatClockTime } from '@/utils/dateFormat';

import { getRemainingStages, getStageLabel, STAGE_TONES } from './stages';
import { formatMinutes } from './timing';

export interface TimelineEntry {
  kind: 'done' | 'edited' | 'failed' | 'upcoming';
  title: string;
  detail?: string | null;
  at?: string | null;
}

function getStageKind(stage: OrderRead['stage']): TimelineEntry['kind'] {
  return STAGE_TONES[stage] === 'red' ? 'failed' : 'done';
}

function attributeAction(action: string, { actor, byUserName }: OrderEventRead): string {
  // A deleted account keeps its events, with an empty name.
  const name = byUserName || t('orderDetail.timeline.formerMember');
  return t(`orderDetail.timeline.by.${actor}`, { action, name });
}

function describeEvent(event: OrderEventRead, timeZone: string): TimelineEntry {
  const { details, fromStatus, toStatus, at } = event;
  if (details.type === 'prep_time_changed') {
    const title = attributeAction(t('orderDetail.timeline.timeChanged'), event);
    const from = formatClockTime(details.previousReadyBy, timeZone);
    const to = formatClockTime(details.readyBy, timeZone);
    return { kind: 'edited', title, detail: t('orderDetail.timeline.fromTo', { from, to }), at };
  }
  if (details.type === 'item_changed') {
    const { name, previousQty, qty } = details;
    const action = t(`orderDetail.timeline.${qty === 0 ? 'itemRemoved' : 'itemReduced'}`, { name });
    const detail = t('orderDetail.timeline.fromTo', { from: previousQty, to: qty });
    return { kind: 'edited', title: attributeAction(action, event), detail, at };
  }
  if (fromStatus === 'ready' && toStatus === 'preparing') {
    return {
      kind: 'edited',
      title: attributeAction(t('orderDetail.timeline.readyUndone'), event),
      at,
    };
  }
  const { prepMinutes, reason } = details;
  const title = attributeAction(t(`orderDetail.timeline.actions.${toStatus}`), event);
  const detail =
    prepMinutes === null
      ? reason
      : t('orderDetail.timeline.prepTime', { duration: formatMinutes(prepMinutes) });
  return { kind: getStageKind(toStatus), title, detail, at };
}

/** What the order's own timestamps say, for when its events are not cached. */
function describeTimestamps(order: OrderRead): TimelineEntry[] {
  const { acceptedAt, readyAt, closedAt, stage, rejectReason } = order;
  const steps = [
    { stage: 'preparing', at: acceptedAt },
    { stage: 'ready', at: readyAt },
    { stage, at: stage === 'out_for_delivery' ? order.updatedAt : closedAt, detail: rejectReason },
  ] as const;
  return steps
    .filter(({ at }) => at !== null)
    .map(({ stage: reachedStage, ...fields }) => ({
      kind: getStageKind(reachedStage),
      title: t(`orderDetail.timeline.actions.${reachedStage}`),
      ...fields,
    }));
}

/** Everything that has happened to `order`, oldest first, then the stages still to come. */
export function buildTimeline(
  order: OrderRead,
  events: OrderEventRead[] | undefined,
  timeZone: string,
): TimelineEntry[] {
  return [
    { kind: 'done', title: t('orderDetail.timeline.actions.new'), at: order.createdAt },
    ...(events?.map((event) => describeEvent(event, timeZone)) ?? describeTimestamps(order)),
    ...getRemainingStages(order).map((stage): TimelineEntry => ({
      kind: 'upcoming',
      title: getStageLabel(stage),
    })),
  ];
}
