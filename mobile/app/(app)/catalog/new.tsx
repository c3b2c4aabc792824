import type { ReactNode } from 'react';

import { ProductEditor } from '@/components/products/ProductEditor';
import { Screen } from '@/components/shell/Screen';
import { t } from '@/services/i18n';
import { BLANK_FORM_VALUES } from '@/utils/products/productForm';

export default function NewProductScreen(): ReactNode {
  return (
    <Screen title={t('products.editor.newTitle')} offlineMessage={t('store.offline')}>
      <ProductEditor values={BLANK_FORM_VALUES} imageUrls={[]} />
    </Screen>
  );
}
