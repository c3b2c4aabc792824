import type { ProductRead } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useProductDeletion } from '@/hooks/products/useProduct';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connectivity';
import { showSuccessMessage } from '@/stores/snackbar';

interface ProductActionsProps {
  product: ProductRead;
  onDeleted: () => void;
}

export function ProductActions({ product, onDeleted }: ProductActionsProps): ReactNode {
  const isOffline = useIsOffline();
  const deletion = useProductDeletion(product);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('products.deleteTitle', { name: product.name }),
      message: t('products.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {
        onSuccess() {
          showSuccessMessage(t('products.editor.deleted'));
          onDeleted();
        },
      });
    }
  }

  return (
    <>
      <Button
        variant="outline"
        icon="copy"
        label={t('products.editor.duplicate')}
        isDisabled={isOffline}
        onPress={() => router.replace(`/catalog/${product.id}/duplicate`)}
      />
      <Button
        variant="dangerOutline"
        icon="trash-2"
        label={t('products.editor.delete')}
        isDisabled={isOffline}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
