import type { SelectOption } from '@/components/ui/SelectField';
import { t } from '@/services/i18n';

const STORE_CATEGORIES = [
  'restaurant',
  'cafe',
  'bakery',
  'grocery',
  'pharmacy',
  'flowers',
  'beauty',
  'clothing',
  'electronics',
  'other',
] as const;

/** The API accepts any text, so a `selectedCategory` from another client stays an option. */
export function listCategoryOptions(selectedCategory: string): SelectOption<string>[] {
  const options: SelectOption<string>[] = STORE_CATEGORIES.map((value) => ({
    value,
    label: t(`store.categories.${value}`),
  }));
  if (selectedCategory && !options.some(({ value }) => value === selectedCategory)) {
    options.unshift({ value: selectedCategory, label: selectedCategory });
  }
  return options;
}
