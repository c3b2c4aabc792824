import type { ReactNode } from 'react';

import { FileMenuButton } from '@/components/documents/FileMenuButton';
import { useMembership } from '@/context/AccountContext';
import { useStatement } from '@/hooks/finance/useFinanceQueries';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { createStatementDocument } from '@/utils/documents/statement';
import { formatMonth } from '@/utils/finance/months';
import { getStatementCsvFile } from '@/utils/finance/remoteFiles';

export function StatementShareButton({ month }: { month: string }): ReactNode {
  const membership = useMembership();
  const isOffline = useIsOffline();
  const { data: statement, dataUpdatedAt } = useStatement(month);
  return (
    <FileMenuButton
      icon="share-2"
      title={t('finance.statement.share')}
      subtitle={formatMonth(month)}
      failureMessage={t('finance.statement.shareFailed')}
      options={
        statement && [
          {
            icon: 'file-text',
            tone: 'red',
            title: t('finance.statement.pdf'),
            subtitle: t('finance.statement.pdfHint'),
            action: (files) =>
              files.shareDocumentAsPdf(
                createStatementDocument(statement, membership, dataUpdatedAt),
                `statement-${month}.pdf`,
              ),
          },
          {
            icon: 'grid',
            tone: 'green',
            title: t('finance.statement.csv'),
            subtitle: t(
              isOffline ? 'finance.statement.csvOfflineHint' : 'finance.statement.csvHint',
            ),
            action: (files) =>
              files.shareRemoteFile(getStatementCsvFile(membership.storeId, month)),
          },
        ]
      }
    />
  );
}
