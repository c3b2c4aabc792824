import type { ReactNode } from 'react';

import { ProductEditor } from '@/components/products/ProductEditor';
import { ProductLoader } from '@/components/products/ProductLoader';
import { Screen } from '@/components/shell/Screen';
import { t } from '@/services/i18n';
import { createDuplicateValues } from '@/utils/products/productForm';

export default function DuplicateProductScreen(): ReactNode {
  return (
    <Screen title={t('products.editor.newTitle')} offlineMessage={t('store.offline')}>
      <ProductLoader>
        {(original) => (
          <ProductEditor values={createDuplicateValues(original)} imageUrls={original.imageUrls} />
        )}
      </ProductLoader>
    </Screen>
  );
}
