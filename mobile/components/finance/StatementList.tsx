import type { Statement } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { ValueRow } from '@/components/ui/ValueRow';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import {
  invalidateFinanceQueries,
  useLedgerEntries,
  useStatement,
} from '@/hooks/finance/useFinanceQueries';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { t } from '@/services/i18n';
import { CLOSING_BALANCE_TERMS, isEmptyStatement } from '@/utils/finance/totals';
import { formatAmount, formatMoney } from '@/utils/numberFormat';

import { DailySalesChart } from './DailySalesChart';
import { LedgerEntryRow } from './LedgerEntryRow';
import { MonthSelector, type MonthSelectorProps } from './MonthSelector';

interface StatementListProps extends MonthSelectorProps {
  header: ReactNode;
}

function StatementFigures({ statement }: { statement: Statement }): ReactNode {
  return (
    <>
      <DailySalesChart days={statement.days} />
      {CLOSING_BALANCE_TERMS.map((field) => (
        <ValueRow
          key={field}
          label={t(`finance.totals.${field}`)}
          value={formatAmount(statement[field])}
        />
      ))}
      <Divider />
      <ValueRow
        label={t('finance.totals.closingBalance')}
        value={formatMoney(statement.closingBalance, statement.currency)}
        isEmphasized
      />
    </>
  );
}

export function StatementList({ header, ...selectorProps }: StatementListProps): ReactNode {
  const { storeId } = useMembership();
  const statementQuery = useStatement(selectorProps.month);
  const entriesQuery = useLedgerEntries(selectorProps.month);
  const refreshProps = usePullToRefresh(() => invalidateFinanceQueries(storeId));
  const statement = statementQuery.data;
  const entries = statement && entriesQuery.data;
  // Until the statement loads, one placeholder stands for both queries and retries both.
  const refetchMonth: typeof statementQuery.refetch = () => {
    void entriesQuery.refetch();
    return statementQuery.refetch();
  };
  return (
    <QueryList
      query={statement ? entriesQuery : { ...statementQuery, refetch: refetchMonth }}
      items={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <LedgerEntryRow
          entry={item}
          isFirst={item === entries?.[0]}
          isLast={item === entries?.at(-1)}
        />
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <>
          {header}
          <Card style={styles.card}>
            <MonthSelector {...selectorProps} />
            {statement && !isEmptyStatement(statement) && (
              <StatementFigures statement={statement} />
            )}
          </Card>
        </>
      }
      emptyState={
        <EmptyState
          icon="credit-card"
          title={t('finance.statement.emptyTitle')}
          hint={t('finance.statement.emptyHint')}
        />
      }
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.tight, marginTop: spacing.gap } });
