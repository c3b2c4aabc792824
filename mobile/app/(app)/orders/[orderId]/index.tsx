import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OrderDetailBody } from '@/components/orders/detail/OrderDetailBody';
import { TicketButton } from '@/components/orders/detail/TicketButton';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useOrder } from '@/hooks/orders/useOrder';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatOrderNumber } from '@/utils/numberFormat';

export default function OrderScreen(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOrder(orderId);
  const order = query.data;
  if (!order) {
    return (
      <Screen title={t('orderDetail.loadingTitle')}>
        <ScrollBody>
          <QueryPlaceholder query={query} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('orderDetail.title', { number: formatOrderNumber(order.number) })}
      subtitle={joinParts(t(`orders.fulfilment.${order.fulfilment}`), order.customerName)}
      offlineMessage={t('orders.offline')}
      actions={
        <>
          <TicketButton order={order} />
          <IconButton
            icon="message-circle"
            variant="onDark"
            label={t('orderDetail.chat')}
            badgeCount={order.unreadMessageCount}
            onPress={() => router.navigate(`/orders/${orderId}/chat`)}
          />
        </>
      }
    >
      <OrderDetailBody key={orderId} order={order} onRefresh={query.refetch} />
    </Screen>
  );
}
