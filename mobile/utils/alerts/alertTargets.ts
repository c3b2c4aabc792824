import { type NotificationRead, NotificationType, type Permission } from '@jaras/api-client';
import type { Href } from 'expo-router';
import { z } from 'zod';

const alertTargetSchema = z.object({
  type: z.enum(NotificationType),
  storeId: z.string(),
  refId: z.string(),
  statementMonth: z.string().nullish(),
  /** The notification to mark read. */
  notificationId: z.string().optional(),
});

/** What an alert is about, in the shape of a push's data. */
export type AlertTarget = z.infer<typeof alertTargetSchema>;

interface AlertRoute {
  href: Href;
  permission: Permission;
}

/** Undefined for a test alert, and for a type that this version of the app does not know. */
export function parseAlertTarget(pushData: unknown): AlertTarget | undefined {
  return alertTargetSchema.safeParse(pushData).data;
}

export function getNotificationTarget(notification: NotificationRead): AlertTarget {
  const { id, type, storeId, refId, statementMonth, readAt } = notification;
  return { type, storeId, refId, statementMonth, notificationId: readAt ? undefined : id };
}

export function getAlertRoute({ type, refId, statementMonth }: AlertTarget): AlertRoute {
  switch (type) {
    case 'new_order':
    case 'order_cancelled':
      return { href: `/orders/${refId}`, permission: 'orders' };
    case 'message':
      return { href: `/orders/${refId}/chat`, permission: 'orders' };
    case 'review':
      return { href: `/reviews?reviewId=${refId}`, permission: 'reviews' };
    case 'payout':
      return { href: `/finance?month=${statementMonth}`, permission: 'finance' };
  }
}
