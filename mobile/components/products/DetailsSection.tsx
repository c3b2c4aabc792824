import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectField } from '@/components/ui/SelectField';
import { sizes, spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/products/useCategories';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import type { ProductForm } from '@/utils/products/productForm';

import { CategoryNameSheet } from './CategoryNameSheet';

export function DetailsSection({ form: { control } }: { form: ProductForm }): ReactNode {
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
        <FormTextField control={control} name="name" label={t('products.editor.name')} />
        <FormTextField
          control={control}
          name="description"
          label={t('products.editor.description')}
          multiline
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
