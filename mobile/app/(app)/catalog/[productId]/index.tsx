import type { ReactNode } from 'react';

import { ProductEditor } from '@/components/products/ProductEditor';
import { ProductLoader } from '@/components/products/ProductLoader';
import { Screen } from '@/components/shell/Screen';
import { t } from '@/services/i18n';
import { createFormValues } from '@/utils/products/productForm';

export default function EditProductScreen(): ReactNode {
  return (
    <Screen title={t('products.editor.editTitle')} offlineMessage={t('store.offline')}>
      <ProductLoader>
        {(product, isDeleted) => (
          <ProductEditor
            key={product.id}
            values={createFormValues(product)}
            imageUrls={product.imageUrls}
            product={isDeleted ? undefined : product}
            warning={isDeleted ? t('products.editor.deletedElsewhere') : undefined}
          />
        )}
      </ProductLoader>
    </Screen>
  );
}
