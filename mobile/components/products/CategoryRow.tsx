import type { CategoryRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import type { CategoryDrag } from '@/hooks/products/useCategoryDrag';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { moveCategory } from '@/utils/products/categoryOrder';

const SHIFT_DURATION_MS = 160;

interface CategoryRowProps extends Pick<CategoryDrag, 'order' | 'activeDrag' | 'createGesture'> {
  category: CategoryRead;
  index: number;
  /** Includes the gap beneath the row. */
  height: number;
  onPress: () => void;
}

export function CategoryRow({
  category: { id, name, productCount },
  index,
  height,
  order,
  activeDrag,
  createGesture,
  onPress,
}: CategoryRowProps): ReactNode {
  const isOffline = useIsOffline();
  // Derived, so that the style runs when this row moves and not on each frame of another's drag.
  const draggedTop = useDerivedValue(() => {
    const drag = activeDrag.get();
    return drag?.categoryId === id ? drag.top : null;
  });
  const targetTop = useDerivedValue(() => {
    const drag = activeDrag.get();
    const categoryIds = drag ? moveCategory(order.get(), drag.categoryId, drag.index) : order.get();
    // `order` receives a new category one frame after its row mounts.
    return (categoryIds.includes(id) ? categoryIds.indexOf(id) : index) * height;
  });
  const animatedStyle = useAnimatedStyle(() => {
    const top = draggedTop.get();
    return {
      zIndex: top === null ? 0 : 1,
      borderColor: top === null ? colors.cardBorder : tones.amber.border,
      transform: [
        { translateY: top ?? withTiming(targetTop.get(), { duration: SHIFT_DURATION_MS }) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.row, { height: height - spacing.tight }, animatedStyle]}>
      <GestureDetector gesture={createGesture(id).enabled(!isOffline)}>
        <View aria-hidden collapsable={false} testID={`drag-handle-${id}`} style={styles.handle}>
          <Icon name="menu" color={isOffline ? colors.cardBorder : colors.controlBorder} />
        </View>
      </GestureDetector>
      <Touchable
        accessibilityHint={t('products.categories.rowHint')}
        style={styles.button}
        onPress={onPress}
      >
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="meta" color={colors.textMuted} numberOfLines={1}>
            {t('products.count', { count: productCount })}
          </AppText>
        </View>
        <Icon name="more-horizontal" color={colors.textMuted} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    backgroundColor: colors.card,
  },
  handle: { width: sizes.button, alignItems: 'center', justifyContent: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingEnd: spacing.card,
  },
  texts: { flex: 1 },
});
