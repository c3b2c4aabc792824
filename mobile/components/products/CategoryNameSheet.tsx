import { zodResolver } from '@hookform/resolvers/zod';
import type { CategoryRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useCategorySave } from '@/hooks/products/useCategories';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { showSuccessMessage } from '@/stores/snackbar';
import { describeError } from '@/utils/errorMessages';
import { createRequiredTextSchema } from '@/utils/fieldSchemas';

const MAX_NAME_LENGTH = 60;
const categorySchema = z.object({ name: createRequiredTextSchema(MAX_NAME_LENGTH) });

interface CategoryNameSheetProps {
  /** The category to rename. Without it, the sheet adds a category. */
  category?: CategoryRead;
  onSaved?: (category: CategoryRead) => void;
  onClose: () => void;
}

export function CategoryNameSheet({
  category,
  onSaved,
  onClose,
}: CategoryNameSheetProps): ReactNode {
  const categorySave = useCategorySave(category);
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(categorySchema),
    defaultValues: { name: category?.name ?? '' },
  });
  const submitForm = handleSubmit((body) =>
    categorySave.mutate(body, {
      onSuccess(savedCategory) {
        showSuccessMessage(t('products.categories.saved'));
        onSaved?.(savedCategory);
        onClose();
      },
      onError: (error) => setError('name', { message: describeError(error) }),
    }),
  );

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const footer = (
    <SubmitButton
      label={t(category ? 'common.save' : 'common.add')}
      isLoading={categorySave.isPending}
      onPress={submitForm}
    />
  );
  return (
    <Sheet
      title={t(category ? 'products.categories.rename' : 'products.categories.add')}
      footer={footer}
      onClose={requestClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('products.categories.name')}
        placeholder={t('products.categories.namePlaceholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
