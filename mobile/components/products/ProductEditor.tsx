import { zodResolver } from '@hookform/resolvers/zod';
import type { ProductRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useProductSave } from '@/hooks/products/useProduct';
import { useProductImages } from '@/hooks/products/useProductImages';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { showSuccessMessage } from '@/stores/snackbar';
import {
  type ProductFields,
  productFormSchema,
  type ProductFormValues,
} from '@/utils/products/productForm';

import { DetailsSection } from './DetailsSection';
import { DiscountSection } from './DiscountSection';
import { ImagesSection } from './ImagesSection';
import { ProductActions } from './ProductActions';
import { StockSection } from './StockSection';

// Untouched fields follow the server, so a sale or a colleague's edit never counts as a change.
const KEEP_USER_INPUT = { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true };

interface ProductEditorProps {
  values: ProductFormValues;
  imageUrls: string[];
  /** The product to update. Without it, saving creates a product. */
  product?: ProductRead;
  warning?: string;
}

function confirmSaveWithoutImages(): Promise<boolean> {
  return requestConfirmation({
    title: t('products.images.skip.title'),
    message: t('products.images.skip.message'),
    confirmLabel: t('products.images.skip.confirm'),
    cancelLabel: t('common.discard.cancel'),
  });
}

export function ProductEditor({
  values,
  imageUrls,
  product,
  warning,
}: ProductEditorProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    mode: 'onTouched',
    values,
    resetOptions: KEEP_USER_INPUT,
  });
  const images = useProductImages(imageUrls);
  const productSave = useProductSave(product);
  const { closeScreen } = useDiscardGuard(form.formState.isDirty || images.isEdited);

  async function saveProduct(fields: ProductFields): Promise<void> {
    if (images.uploadError && !(await confirmSaveWithoutImages())) {
      return;
    }
    const onSuccess = (): void => {
      showSuccessMessage(t(product ? 'products.editor.saved' : 'products.editor.added'));
      closeScreen();
    };
    productSave.mutate({ ...fields, imageUrls: images.uploadedUrls }, { onSuccess });
  }

  const footer = (
    <>
      {warning ? <Notice tone="red" icon="alert-circle" message={warning} /> : null}
      <SubmitButton
        label={t(images.isUploading ? 'common.photo.uploading' : 'common.save')}
        isLoading={productSave.isPending || images.isUploading}
        onPress={form.handleSubmit(saveProduct)}
      />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <ImagesSection {...images} />
      <DetailsSection form={form} />
      <DiscountSection form={form} />
      <StockSection form={form} product={product} />
      {product && <ProductActions product={product} onDeleted={closeScreen} />}
    </ScrollBody>
  );
}
