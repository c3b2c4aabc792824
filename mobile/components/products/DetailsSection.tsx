import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectField } from '@/components/ui/SelectField';
import { sizes, spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { useCategories } from '@/hooks/products/useCategories';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { getCurrencySymbol } from '@/utils/numberFormat';
import type { ProductForm } from '@/utils/products/productForm';

import { CategoryNameSheet } from './CategoryNameSheet';

export function DetailsSection({ form: { control, setFocus } }: { form: ProductForm }): ReactNode {
  const { storeCurrency } = useMembership();
  const isOffline = useIsOffline();
  const { data: categories = [] } = useCategories();
  const { value: categoryId, onChange: setCategoryId } = useController({
    control,
    name: 'categoryId',
  }).field;
  const [isAddingCategory, setIsAddingCategory] = useState(false);
  const categoryOptions = [
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('products.uncategorised') },
  ];
  return (
    <>
      <SectionHeading title={t('products.editor.details')} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('products.editor.name')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('price')}
        />
        <FormTextField
          control={control}
          name="price"
          label={t('products.editor.price')}
          keyboardType="decimal-pad"
          unit={getCurrencySymbol(storeCurrency)}
        />
        <View style={styles.categoryRow}>
          <View style={styles.categoryField}>
            <SelectField
              label={t('products.editor.category')}
              options={categoryOptions}
              value={categoryId}
              onChange={setCategoryId}
            />
          </View>
          <IconButton
            icon="plus"
            variant="outline"
            size={sizes.button}
            label={t('products.categories.add')}
            isDisabled={isOffline}
            onPress={() => setIsAddingCategory(true)}
          />
        </View>
        <FormTextField
          control={control}
          name="description"
          label={t('products.editor.description')}
          multiline
        />
      </Card>
      {isAddingCategory && (
        <CategoryNameSheet
          onSaved={({ id }) => setCategoryId(id)}
          onClose={() => setIsAddingCategory(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  categoryRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.tight },
  categoryField: { flex: 1 },
});
