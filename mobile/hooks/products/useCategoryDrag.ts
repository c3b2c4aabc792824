/** Drag-to-reorder for rows of equal height. The drag runs on the UI thread. */
import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  clamp,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAutoScrollSpeed, moveCategory } from '@/utils/products/categoryOrder';

interface ActiveDrag {
  categoryId: string;
  /** The row's offset in the viewport, less the pointer's `absoluteY`. */
  pointerOffset: number;
  /** The row's offset in the viewport. */
  viewportTop: number;
  /** The row's offset in the list. */
  top: number;
  index: number;
}

export interface CategoryDrag {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  viewportHeight: SharedValue<number>;
  /** The order without the active drag. */
  order: SharedValue<string[]>;
  activeDrag: SharedValue<ActiveDrag | null>;
  createGesture: (categoryId: string) => PanGesture;
}

export function useCategoryDrag(
  categoryIds: string[],
  rowHeight: number,
  onDrop: (categoryIds: string[]) => void,
): CategoryDrag {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const viewportHeight = useSharedValue(0);
  const order = useSharedValue(categoryIds);
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const maxTop = (categoryIds.length - 1) * rowHeight;

  useEffect(() => order.set(categoryIds), [order, categoryIds]);

  const moveRow = (drag: ActiveDrag, viewportTop: number): void => {
    'worklet';
    const top = clamp(viewportTop + scrollOffset.get(), 0, maxTop);
    const index = Math.round(top / rowHeight);
    if (index !== drag.index) {
      scheduleOnRN(selectionAsync);
    }
    activeDrag.set({ ...drag, viewportTop, top, index });
  };

  const { setActive: setAutoScrollActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = activeDrag.get();
    if (!drag) {
      return;
    }
    const bottomDistance = viewportHeight.get() - drag.viewportTop - rowHeight;
    const speed = getAutoScrollSpeed(drag.viewportTop, bottomDistance);
    if (speed < 0 || (speed > 0 && drag.top < maxTop)) {
      const offset = scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0);
      scrollTo(scrollRef, 0, Math.max(0, offset), false);
      moveRow(drag, drag.viewportTop);
    }
  }, false);

  function createGesture(categoryId: string): PanGesture {
    // Without a minimum distance, the handle takes the touch before the scroll view can.
    return Gesture.Pan()
      .minDistance(0)
      .onStart(({ absoluteY }) => {
        const index = order.get().indexOf(categoryId);
        const top = index * rowHeight;
        const viewportTop = top - scrollOffset.get();
        const pointerOffset = viewportTop - absoluteY;
        activeDrag.set({ categoryId, pointerOffset, viewportTop, top, index });
        scheduleOnRN(setAutoScrollActive, true);
      })
      .onUpdate(({ absoluteY }) => {
        const drag = activeDrag.get();
        if (drag?.categoryId === categoryId) {
          moveRow(drag, drag.pointerOffset + absoluteY);
        }
      })
      .onEnd((_event, isDropped) => {
        const drag = activeDrag.get();
        if (drag?.categoryId !== categoryId) {
          return;
        }
        if (isDropped && drag.index !== order.get().indexOf(categoryId)) {
          order.set(moveCategory(order.get(), categoryId, drag.index));
          scheduleOnRN(onDrop, order.get());
        }
        activeDrag.set(null);
        scheduleOnRN(setAutoScrollActive, false);
      });
  }

  return { scrollRef, viewportHeight, order, activeDrag, createGesture };
}
