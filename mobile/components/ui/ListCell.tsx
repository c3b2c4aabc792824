import type { ComponentProps, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

const STALE_INDEX_MESSAGE = 'not enough layouts';

interface ListCellProps extends ComponentProps<typeof View> {
  index: number;
}

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after its row has left
 * the list, and FlashList then throws, which would end the app. See
 * https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactNode {
  function handleLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes(STALE_INDEX_MESSAGE)) throw error;
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
