import type { OrderRead } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { FileMenuButton } from '@/components/finance/FileMenuButton';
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
      title={t('finance.ticket.title')}
      subtitle={formatOrderTitle(order)}
      failureMessage={t('finance.ticket.failed')}
      options={[
        {
          icon: 'printer',
          tone: 'amber',
          title: t('finance.ticket.print'),
          subtitle: t('finance.ticket.printHint'),
          action: (files) => files.printDocument(createTicketDocument(order, membership)),
        },
        {
          icon: 'share-2',
          tone: 'blue',
          title: t('finance.ticket.share'),
          subtitle: t('finance.ticket.shareHint'),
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
