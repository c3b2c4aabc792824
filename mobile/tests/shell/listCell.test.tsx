import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { ListCell } from '@/components/ui/ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 80 } } };

function createList(items: string[]) {
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

/** Returns the layout handlers that FlashList and `ListCell` had for the removed row. */
function removeLastRow() {
  jest.useFakeTimers();
  render(createList(['first', 'second']));
  const cell = screen.UNSAFE_getAllByType(ListCell).find(({ props }) => props.index === 1)!;
  const handlers = { original: cell.props.onLayout, guarded: cell.findByType(View).props.onLayout };
  screen.rerender(createList(['first']));
  return handlers;
}

test('a late layout event of a removed row is ignored', () => {
  const { guarded } = removeLastRow();

  expect(() => guarded(LAYOUT_EVENT)).not.toThrow();
});

test('FlashList itself throws for that event, so ListCell is still needed', () => {
  const { original } = removeLastRow();

  expect(() => original(LAYOUT_EVENT)).toThrow('not enough layouts');
});
