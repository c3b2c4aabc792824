import type { OrderRead } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { joinParts } from '@/utils/bidi';
import { formatPastInstant } from '@/utils/dateFormat';

import { OrderCard } from './OrderCard';

/** An order without actions, for Completed and search results. */
export function CompactOrderCard({ order }: { order: OrderRead }): ReactNode {
  const { storeTimezone } = useMembership();
  return (
    <OrderCard order={order}>
      <AppText variant="meta" color={colors.textMuted} numberOfLines={2}>
        {joinParts(
          formatPastInstant(order.closedAt ?? order.createdAt, storeTimezone),
          order.rejectReason,
        )}
      </AppText>
    </OrderCard>
  );
}
