import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FinanceFrame } from '@/components/finance/FinanceFrame';
import { FinanceListHeader } from '@/components/finance/FinanceListHeader';
import { InvoiceList } from '@/components/finance/InvoiceList';
import { StatementList } from '@/components/finance/StatementList';
import { StatementShareButton } from '@/components/finance/StatementShareButton';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useBalance } from '@/hooks/finance/useFinanceQueries';
import { listStatementMonths } from '@/utils/finance/months';

export default function FinanceScreen(): ReactNode {
  // The section is a route parameter too, so that a link to a month resets it to the statement.
  const params = useLocalSearchParams<{ month?: string; section?: string }>();
  const balanceQuery = useBalance();
  const balance = balanceQuery.data;
  if (!balance) {
    return (
      <FinanceFrame>
        <ScrollBody>
          <QueryPlaceholder query={balanceQuery} />
        </ScrollBody>
      </FinanceFrame>
    );
  }

  const section = params.section === 'invoices' ? 'invoices' : 'statement';
  const header = (
    <FinanceListHeader
      balance={balance}
      section={section}
      onChangeSection={(value) => router.setParams({ section: value })}
    />
  );
  if (section === 'invoices') {
    return (
      <FinanceFrame>
        <InvoiceList header={header} />
      </FinanceFrame>
    );
  }

  const months = listStatementMonths(balance);
  const month = months.find((value) => value === params.month) ?? balance.currentMonth;
  return (
    <FinanceFrame action={<StatementShareButton month={month} />}>
      <StatementList
        header={header}
        months={months}
        month={month}
        onChangeMonth={(value) => router.setParams({ month: value })}
      />
    </FinanceFrame>
  );
}
