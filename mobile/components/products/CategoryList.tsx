import type { CategoryRead } from '@jaras/api-client';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useCategoryOrder } from '@/hooks/products/useCategories';
import { useCategoryDrag } from '@/hooks/products/useCategoryDrag';
import { useProductCounts } from '@/hooks/products/useProductList';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { moveCategory } from '@/utils/products/categoryOrder';

import { CategoryActionsSheet } from './CategoryActionsSheet';
import { CategoryRow } from './CategoryRow';

const ROW_TEXT_HEIGHT = 44;
const ROW_SPACING = 28;

export function CategoryList({ savedCategories }: { savedCategories: CategoryRead[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(ROW_TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE)) + ROW_SPACING;
  const uncategorisedCount = useProductCounts()?.uncategorised ?? 0;
  const { categories, saveOrder } = useCategoryOrder(savedCategories);
  const categoryIds = useMemo(() => categories.map(({ id }) => id), [categories]);
  const { scrollRef, viewportHeight, ...dragProps } = useCategoryDrag(
    categoryIds,
    rowHeight,
    saveOrder,
  );
  const [selectedId, setSelectedId] = useState<string>();
  const selectedCategory = categories.find(({ id }) => id === selectedId);

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.gutter + insets.bottom }]}
        onLayout={(event) => viewportHeight.set(event.nativeEvent.layout.height)}
      >
        <View style={{ height: categories.length * rowHeight }}>
          {categories.map((category, index) => (
            <CategoryRow
              key={category.id}
              {...dragProps}
              category={category}
              index={index}
              height={rowHeight}
              onPress={() => setSelectedId(category.id)}
            />
          ))}
        </View>
        {uncategorisedCount > 0 && (
          <Notice
            tone="neutral"
            icon="inbox"
            title={t('products.uncategorised')}
            message={joinParts(
              t('products.count', { count: uncategorisedCount }),
              t('products.categories.alwaysLast'),
            )}
          />
        )}
      </Animated.ScrollView>
      {selectedCategory && (
        <CategoryActionsSheet
          category={selectedCategory}
          index={categories.indexOf(selectedCategory)}
          categoryCount={categories.length}
          onMove={(index) => saveOrder(moveCategory(categoryIds, selectedCategory.id, index))}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
