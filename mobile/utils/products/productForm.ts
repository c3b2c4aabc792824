import { DiscountType, type ProductRead } from '@jaras/api-client';
import BigNumber from 'bignumber.js';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { t } from '@/services/i18n';
import {
  amountSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@/utils/fieldSchemas';

import { getDiscountError } from './discounts';

export const MAX_STOCK_QTY = 1_000_000;
const MAX_NAME_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 2000;

/** The optional fields are those that the form hides while they do not apply. */
const visibleFieldsSchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
    categoryId: z.string().nullable(),
    price: amountSchema.refine((price) => new BigNumber(price).gt(0), {
      error: () => t('products.editor.priceNotPositive'),
    }),
    discountType: z.enum(DiscountType),
    discountValue: amountSchema.optional(),
    discountStart: z.string().nullish(),
    discountEnd: z.string().nullish(),
    trackStock: z.boolean(),
    stockQty: createIntegerSchema(0, MAX_STOCK_QTY).optional(),
    available: z.boolean(),
  })
  .superRefine(({ price, discountType, discountValue, discountStart, discountEnd }, context) => {
    const valueError = discountValue && getDiscountError({ price, discountType, discountValue });
    if (valueError) {
      context.addIssue({ code: 'custom', path: ['discountValue'], message: valueError });
    }
    if (discountStart && discountEnd && discountEnd < discountStart) {
      const message = t('errors.discount_ends_before_start');
      context.addIssue({ code: 'custom', path: ['discountEnd'], message });
    }
  });

type VisibleValues = z.input<typeof visibleFieldsSchema>;
export type ProductFormValues = Required<VisibleValues>;
export type ProductFields = z.output<typeof visibleFieldsSchema>;
export type ProductForm = UseFormReturn<ProductFormValues, unknown, ProductFields>;

function omitHiddenValues(values: ProductFormValues): VisibleValues {
  const { discountValue, discountStart, discountEnd, stockQty, ...otherValues } = values;
  return {
    ...otherValues,
    ...(values.discountType !== 'none' && { discountValue, discountStart, discountEnd }),
    ...(values.trackStock && { stockQty }),
  };
}

export const productFormSchema = z.transform(omitHiddenValues).pipe(visibleFieldsSchema);

export const BLANK_FORM_VALUES: ProductFormValues = {
  name: '',
  description: '',
  categoryId: null,
  price: '',
  discountType: 'none',
  discountValue: '',
  discountStart: null,
  discountEnd: null,
  trackStock: false,
  stockQty: '0',
  available: true,
};

export function createFormValues(product: ProductRead): ProductFormValues {
  const discountValue = new BigNumber(product.discountValue);
  return {
    name: product.name,
    description: product.description,
    categoryId: product.categoryId,
    price: product.price,
    discountType: product.discountType,
    discountValue: discountValue.isZero() ? '' : discountValue.toFixed(),
    discountStart: product.discountStart,
    discountEnd: product.discountEnd,
    trackStock: product.trackStock,
    stockQty: String(product.stockQty),
    available: product.available,
  };
}

/** The stock of `original` counts its own units, so a duplicate starts with none. */
export function createDuplicateValues(original: ProductRead): ProductFormValues {
  // Concatenated, because interpolation would save bidi isolates in the name.
  const name = `${original.name} ${t('products.editor.copySuffix')}`;
  return { ...createFormValues(original), name, stockQty: '0', available: true };
}
