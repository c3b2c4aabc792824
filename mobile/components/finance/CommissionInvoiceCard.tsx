import type { InvoiceRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { spacing } from '@/constants/theme';
import { useFileAction } from '@/hooks/documents/useFileAction';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { joinParts } from '@/utils/bidi';
import { formatMonth } from '@/utils/finance/months';
import { getInvoicePdfFile } from '@/utils/finance/remoteFiles';
import { formatMoney } from '@/utils/numberFormat';

function InvoiceShareButton({ invoice }: { invoice: InvoiceRead }): ReactNode {
  const isOffline = useIsOffline();
  const { runAction, isPending } = useFileAction(t('finance.invoices.shareFailed'));
  return (
    <IconButton
      icon="share-2"
      variant="outline"
      label={t('finance.invoices.share', { number: invoice.number })}
      isDisabled={isOffline || !invoice.isPdfReady}
      isLoading={isPending}
      onPress={() => runAction((files) => files.shareRemoteFile(getInvoicePdfFile(invoice)))}
    />
  );
}

export function CommissionInvoiceCard({ invoice }: { invoice: InvoiceRead }): ReactNode {
  const { currency, orderCount } = invoice;
  return (
    <Card style={styles.card}>
      <ListRow
        title={formatMonth(invoice.periodStart)}
        subtitle={invoice.number}
        leading={<IconTile icon="file-text" tone="blue" />}
        // The key keeps a recycled row from showing another invoice's download as pending.
        trailing={<InvoiceShareButton key={invoice.id} invoice={invoice} />}
      />
      <Divider />
      <ValueRow
        label={joinParts(t('finance.totals.sales'), t('finance.orderCount', { count: orderCount }))}
        value={formatMoney(invoice.sales, currency)}
      />
      <ValueRow
        label={t('finance.totals.commission')}
        value={formatMoney(invoice.total, currency)}
        isEmphasized
      />
      {!invoice.isPdfReady && (
        <Notice tone="amber" icon="clock" message={t('finance.invoices.preparing')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.tight } });
