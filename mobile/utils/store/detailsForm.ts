import type { StoreCreate, StoreRead } from '@jaras/api-client';
import { getCalendars, getLocales } from 'expo-localization';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { t } from '@/services/i18n';
import { createRequiredTextSchema, phoneNumberSchema } from '@/utils/fieldSchemas';

import { findTimeZone, suggestCurrency } from './regions';

const choiceSchema = z.string().min(1, { error: () => t('store.details.choiceRequired') });
const coordinateShape = { lat: z.number(), lng: z.number() };

export const storeDetailsSchema = z
  .object({
    name: createRequiredTextSchema(80),
    phone: phoneNumberSchema,
    category: choiceSchema,
    addressText: createRequiredTextSchema(300),
    pin: z
      .object(coordinateShape)
      .nullable()
      .pipe(z.object(coordinateShape, { error: () => t('store.pin.required') })),
    timezone: choiceSchema,
    currency: choiceSchema,
  })
  .transform(({ pin, ...details }): StoreCreate => ({ ...details, ...pin }));

type StoreDetailsValues = z.input<typeof storeDetailsSchema>;

export type StoreDetailsForm = UseFormReturn<StoreDetailsValues, unknown, StoreCreate>;

/** An empty form with the phone's time zone and currency, and no pin. */
export function getNewStoreValues(): StoreDetailsValues {
  const timezone = findTimeZone(getCalendars()[0].timeZone)?.id ?? '';
  // Android takes the currency from the language, so an English phone in Riyadh reports USD.
  const currency = suggestCurrency(timezone, getLocales()[0].currencyCode ?? '');
  return { name: '', phone: '', category: '', addressText: '', pin: null, timezone, currency };
}

export function getStoreDetailsValues(store: StoreRead): StoreDetailsValues {
  const { name, phone, category, addressText, lat, lng, timezone, currency } = store;
  return { name, phone, category, addressText, pin: { lat, lng }, timezone, currency };
}
