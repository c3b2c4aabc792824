import type { InvoiceRead } from '@jaras/api-client';

import type { RemoteFile } from '@/adapters/files';
import { getServerUrl, getSessionHeaders } from '@/services/http';

function createRemoteFile(path: string, fileName: string, mimeType: string): RemoteFile {
  return { url: getServerUrl(path), headers: getSessionHeaders(), fileName, mimeType };
}

export function getStatementCsvFile(storeId: string, month: string): RemoteFile {
  const path = `/stores/${storeId}/statement.csv?month=${month}`;
  return createRemoteFile(path, `statement-${month}.csv`, 'text/csv');
}

export function getInvoicePdfFile({ pdfUrl, number }: InvoiceRead): RemoteFile {
  return createRemoteFile(pdfUrl, `${number}.pdf`, 'application/pdf');
}
