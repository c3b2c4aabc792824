import { useGetDeliveryQuote } from '@jaras/api-client';
import type { ReactNode } from 'react';

import type { Coordinate } from '@/adapters/map';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { formatZoneTerms } from '@/utils/zones/terms';

/** The server's answer to which zone, fee and minimum apply at `point`. */
export function DeliveryQuoteResult({ point }: { point: Coordinate }): ReactNode {
  const { storeId, storeCurrency } = useMembership();
  const quoteQuery = useGetDeliveryQuote(storeId, point);
  if (!quoteQuery.data) {
    return <QueryPlaceholder query={quoteQuery} skeletonCardCount={1} />;
  }
  const { isDeliverable, zoneName, fee, minOrder } = quoteQuery.data;
  if (fee === null || minOrder === null) {
    return (
      <Notice
        tone="red"
        icon="x-circle"
        title={t('zones.check.undeliverable')}
        message={t('zones.check.outside')}
      />
    );
  }
  return (
    <Notice
      tone={isDeliverable ? 'green' : 'neutral'}
      icon={isDeliverable ? 'check-circle' : 'pause-circle'}
      title={t(isDeliverable ? 'zones.check.inside' : 'zones.check.insideDisabled', {
        name: zoneName,
      })}
      message={formatZoneTerms(fee, minOrder, storeCurrency)}
    />
  );
}
