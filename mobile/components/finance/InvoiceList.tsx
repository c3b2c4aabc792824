import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { useMembership } from '@/context/AccountContext';
import { invalidateFinanceQueries, useInvoices } from '@/hooks/finance/useFinanceQueries';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { t } from '@/services/i18n';

import { CommissionInvoiceCard } from './CommissionInvoiceCard';

export function InvoiceList({ header }: { header: ReactElement }): ReactNode {
  const { storeId } = useMembership();
  const query = useInvoices();
  const refreshProps = usePullToRefresh(() => invalidateFinanceQueries(storeId));
  return (
    <QueryList
      query={query}
      items={query.data}
      keyExtractor={(invoice) => invoice.id}
      renderItem={({ item }) => <CommissionInvoiceCard invoice={item} />}
      ListHeaderComponent={header}
      emptyState={
        <EmptyState
          icon="file-text"
          title={t('finance.invoices.emptyTitle')}
          hint={t('finance.invoices.emptyHint')}
        />
      }
      {...refreshProps}
    />
  );
}
