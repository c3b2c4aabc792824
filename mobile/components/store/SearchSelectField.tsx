import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell } from '@/components/ui/ListCell';
import { OptionRow } from '@/components/ui/OptionRow';
import { PickerField, type PickerFieldOptions } from '@/components/ui/PickerField';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { indexOptions, searchOptions } from '@/utils/store/optionSearch';
import type { SearchableOption } from '@/utils/store/regions';

import { OverlayScreen } from './OverlayScreen';

interface OptionSearchProps {
  searchLabel: string;
  /** Called when the list opens. */
  listOptions: () => SearchableOption[];
  value: string;
  onChange: (value: string) => void;
}

function OptionSearch({ searchLabel, listOptions, value, onChange }: OptionSearchProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [options] = useState(() => indexOptions(listOptions(), value));
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        CellRendererComponent={ListCell}
        // Each query's results start at the top.
        key={query}
        data={searchOptions(options, query)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <View style={styles.option}>
            <OptionRow
              label={item.label}
              hint={item.hint}
              isSelected={item.value === value}
              onPress={() => onChange(item.value)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('store.region.noMatch')}
            hint={t('store.region.noMatchHint')}
          />
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

interface SearchSelectFieldProps extends PickerFieldOptions, OptionSearchProps {
  formatValue: (value: string) => string;
}

/** A field whose value is chosen from a list too long for a sheet. An empty `value` is no choice. */
export function SearchSelectField({
  searchLabel,
  listOptions,
  formatValue,
  value,
  onChange,
  ...fieldOptions
}: SearchSelectFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function closeList(): void {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        {...fieldOptions}
        icon="chevron-down"
        valueText={value ? formatValue(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OverlayScreen title={fieldOptions.label} onClose={closeList}>
          <OptionSearch
            {...{ searchLabel, listOptions, value }}
            onChange={(selectedValue) => {
              closeList();
              onChange(selectedValue);
            }}
          />
        </OverlayScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
  option: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.tight },
});
