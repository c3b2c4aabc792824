import type { ProductCounts, ProductFilter } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { t } from '@/services/i18n';

const FILTERS = [
  { filter: 'low_stock', countField: 'lowStock' },
  { filter: 'sold_out', countField: 'soldOut' },
  { filter: 'on_offer', countField: 'onOffer' },
] as const;

interface ProductFiltersProps {
  value: ProductFilter | undefined;
  counts: ProductCounts | undefined;
  onChange: (filter: ProductFilter | undefined) => void;
}

export function ProductFilters({ value, counts, onChange }: ProductFiltersProps): ReactNode {
  return (
    <ChipRow>
      <Chip
        label={t('products.filters.all')}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {FILTERS.map(({ filter, countField }) => {
        const name = t(`products.filters.${filter}`);
        const count = counts?.[countField];
        return (
          <Chip
            key={filter}
            label={count ? `${name} ${count}` : name}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ChipRow>
  );
}
