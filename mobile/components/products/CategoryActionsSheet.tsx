import type { CategoryRead } from '@jaras/api-client';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Sheet } from '@/components/ui/Sheet';
import { useCategoryDeletion } from '@/hooks/products/useCategories';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connectivity';

import { CategoryNameSheet } from './CategoryNameSheet';

interface CategoryActionsSheetProps {
  category: CategoryRead;
  index: number;
  categoryCount: number;
  onMove: (index: number) => void;
  onClose: () => void;
}

/** Renames or deletes a category, and moves it without dragging. */
export function CategoryActionsSheet({
  category,
  index,
  categoryCount,
  onMove,
  onClose,
}: CategoryActionsSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const deletion = useCategoryDeletion();
  const [isRenaming, setIsRenaming] = useState(false);

  function describePosition(rowIndex: number): string {
    return t('products.categories.position', { number: rowIndex + 1, total: categoryCount });
  }

  function moveToIndex(targetIndex: number): void {
    onMove(targetIndex);
    AccessibilityInfo.announceForAccessibility(describePosition(targetIndex));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('products.deleteTitle', { name: category.name }),
      message: t('products.categories.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(category.id);
    }
  }

  if (isRenaming) {
    return <CategoryNameSheet category={category} onClose={onClose} />;
  }
  return (
    <Sheet title={category.name} subtitle={describePosition(index)} onClose={onClose}>
      <ButtonPair>
        <Button
          variant="outline"
          icon="arrow-up"
          label={t('products.categories.moveUp')}
          isDisabled={isOffline || index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <Button
          variant="outline"
          icon="arrow-down"
          label={t('products.categories.moveDown')}
          isDisabled={isOffline || index === categoryCount - 1}
          onPress={() => moveToIndex(index + 1)}
        />
      </ButtonPair>
      <Button
        variant="outline"
        icon="edit-2"
        label={t('products.categories.rename')}
        isDisabled={isOffline}
        onPress={() => setIsRenaming(true)}
      />
      <Button
        variant="dangerOutline"
        icon="trash-2"
        label={t('products.categories.delete')}
        isDisabled={isOffline}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </Sheet>
  );
}
