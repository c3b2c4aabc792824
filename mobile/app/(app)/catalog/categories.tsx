import { type ReactNode, useState } from 'react';

import { CategoryList } from '@/components/products/CategoryList';
import { CategoryNameSheet } from '@/components/products/CategoryNameSheet';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCategories } from '@/hooks/products/useCategories';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';

export default function CategoriesScreen(): ReactNode {
  const isOffline = useIsOffline();
  const query = useCategories();
  const categories = query.data ?? [];
  const [isAdding, setIsAdding] = useState(false);
  const addAction = {
    icon: 'plus',
    isDisabled: isOffline,
    onPress: () => setIsAdding(true),
  } as const;

  const placeholder = query.data ? (
    <EmptyState
      icon="grid"
      title={t('products.categories.empty.title')}
      hint={t('products.categories.empty.hint')}
      action={{ ...addAction, label: t('products.categories.empty.action') }}
    />
  ) : (
    <QueryPlaceholder query={query} />
  );
  return (
    <Screen
      title={t('products.categories.title')}
      subtitle={categories.length > 1 ? t('products.categories.subtitle') : undefined}
      actions={<IconButton {...addAction} variant="onDark" label={t('products.categories.add')} />}
    >
      {categories.length > 0 ? (
        <CategoryList savedCategories={categories} />
      ) : (
        <ScrollBody>{placeholder}</ScrollBody>
      )}
      {isAdding && <CategoryNameSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
