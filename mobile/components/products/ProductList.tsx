import type { ProductRead } from '@jaras/api-client';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMembership } from '@/context/AccountContext';
import { refetchCatalog } from '@/hooks/products/catalogCache';
import { useCategories } from '@/hooks/products/useCategories';
import { useProductList } from '@/hooks/products/useProductList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { t } from '@/services/i18n';
import { createProductRows, type ProductListRow } from '@/utils/products/productRows';
import type { ProductCriteria } from '@/utils/products/search';

import { ProductCard } from './ProductCard';
import { UnavailabilitySheet } from './UnavailabilitySheet';

interface ProductListProps extends ProductCriteria {
  onClearCriteria: () => void;
}

function getRowKey(row: ProductListRow): string {
  return row.key;
}

/** FlashList recycles a row only into one of the same type, so each layout has its own. */
function getRowType(row: ProductListRow): string {
  return row.type === 'product' && row.product.trackStock ? 'trackedProduct' : row.type;
}

export function ProductList({ search, filter, onClearCriteria }: ProductListProps): ReactNode {
  const { storeId } = useMembership();
  const { query, products } = useProductList({ search, filter });
  const categories = useCategories().data;
  const refreshProps = usePullToRefresh(() => refetchCatalog(storeId));
  const [productToSwitchOff, setProductToSwitchOff] = useState<ProductRead>();
  const rows = useMemo(
    () => products && createProductRows(products, categories ?? []),
    [products, categories],
  );
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<ProductListRow>) =>
      item.type === 'heading' ? (
        <SectionHeading title={item.title} />
      ) : (
        <ProductCard product={item.product} onSwitchOff={setProductToSwitchOff} />
      ),
    [],
  );

  const emptyState =
    search || filter ? (
      <EmptyState
        icon="search"
        title={t('products.noMatches.title')}
        hint={t('products.noMatches.hint')}
        action={{
          label: t('products.noMatches.action'),
          variant: 'outline',
          onPress: onClearCriteria,
        }}
      />
    ) : (
      <EmptyState
        icon="package"
        title={t('products.empty.title')}
        hint={t('products.empty.hint')}
        action={{
          label: t('products.empty.action'),
          icon: 'plus',
          onPress: () => router.navigate('/catalog/new'),
        }}
      />
    );
  return (
    <>
      <QueryList
        // New criteria start at the top of their results.
        key={`${filter}:${search}`}
        query={query}
        items={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        emptyState={emptyState}
        {...refreshProps}
      />
      {productToSwitchOff && (
        <UnavailabilitySheet
          product={productToSwitchOff}
          onClose={() => setProductToSwitchOff(undefined)}
        />
      )}
    </>
  );
}
