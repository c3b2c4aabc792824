import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactOrderCard } from '@/components/orders/list/CompactOrderCard';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useOrderPages } from '@/hooks/orders/useOrderPages';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { t } from '@/services/i18n';
import { normalizeTypedText } from '@/utils/typedInput';

export default function OrderSearchScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(normalizeTypedText(searchText));
  const query = useOrderPages({ search });
  return (
    <Screen title={t('orders.search.title')}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('orders.search.label')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryList
        key={search}
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CompactOrderCard order={item} />}
        emptyState={
          <EmptyState
            icon="search"
            title={t(search ? 'orders.search.noMatchTitle' : 'orders.empty.title')}
            hint={t(search ? 'orders.search.noMatchHint' : 'orders.search.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
