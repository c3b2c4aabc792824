import type { ProductFilter } from '@jaras/api-client';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductFilters } from '@/components/products/ProductFilters';
import { ProductList } from '@/components/products/ProductList';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useProductCounts } from '@/hooks/products/useProductList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { t } from '@/services/i18n';

export default function ProductsScreen(): ReactNode {
  const counts = useProductCounts();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ProductFilter>();
  const isCatalogEmpty = counts?.total === 0;
  const search = useDebouncedValue(searchText.trim());

  function clearCriteria(): void {
    setSearchText('');
    setFilter(undefined);
  }

  const actions = (
    <>
      <IconButton
        icon="grid"
        variant="onDark"
        label={t('products.categories.title')}
        onPress={() => router.navigate('/catalog/categories')}
      />
      <IconButton
        icon="plus"
        variant="onDark"
        label={t('products.add')}
        onPress={() => router.navigate('/catalog/new')}
      />
    </>
  );
  return (
    <Screen
      title={t('common.tabs.products')}
      subtitle={counts?.total ? t('products.count', { count: counts.total }) : undefined}
      leading={null}
      actions={actions}
    >
      {!isCatalogEmpty && (
        <View style={styles.criteria}>
          <SearchField
            label={t('products.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ProductFilters value={filter} counts={counts} onChange={setFilter} />
        </View>
      )}
      <ProductList search={search} filter={filter} onClearCriteria={clearCriteria} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  criteria: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: 4,
  },
});
