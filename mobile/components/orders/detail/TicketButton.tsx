import type { OrderRead } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { FileMenuButton } from '@/components/documents/FileMenuButton';
import { useAccount, useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { createTicketDocument } from '@/utils/documents/ticket';
import { formatOrderTitle } from '@/utils/orders/labels';

export function TicketButton({ order }: { order: OrderRead }): ReactNode {
  const activeMembership = useMembership();
  // A link can open an order of another of the user's stores.
  const membership =
    useAccount().memberships.find(({ storeId }) => storeId === order.storeId) ?? activeMembership;
  return (
    <FileMenuButton
      icon="printer"
      title={t('orderDetail.ticket.title')}
      subtitle={formatOrderTitle(order)}
      failureMessage={t('orderDetail.ticket.failed')}
      options={[
        {
          icon: 'printer',
          tone: 'amber',
          title: t('orderDetail.ticket.print'),
          subtitle: t('orderDetail.ticket.printHint'),
          action: (files) => files.printDocument(createTicketDocument(order, membership)),
        },
        {
          icon: 'share-2',
          tone: 'blue',
          title: t('orderDetail.ticket.share'),
          subtitle: t('orderDetail.ticket.shareHint'),
          action: (files) =>
            files.shareDocumentAsPdf(
              createTicketDocument(order, membership),
              `order-${order.number}.pdf`,
            ),
        },
      ]}
    />
  );
}
