import type { StoreRead, ZoneRead } from '@jaras/api-client';
import BigNumber from 'bignumber.js';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { amountSchema, createRequiredTextSchema } from '@/utils/fieldSchemas';
import { formatMoney } from '@/utils/numberFormat';
import { minOrderSchema } from '@/utils/store/fulfilment';

export const zoneTermsSchema = z.object({
  name: createRequiredTextSchema(60),
  fee: amountSchema,
  minOrder: minOrderSchema,
});

type ZoneTerms = z.output<typeof zoneTermsSchema>;

export type ZoneTermsForm = UseFormReturn<ZoneTerms, unknown, ZoneTerms>;

export function getZoneTerms(store: StoreRead, zone: ZoneRead | undefined): ZoneTerms {
  return zone
    ? { name: zone.name, fee: zone.fee, minOrder: zone.minOrder }
    : { name: '', fee: store.selfDeliveryFee, minOrder: '' };
}

/** `Fee SAR 5.00 · Min SAR 20.00`, or `Free delivery` with no fee and no minimum. */
export function formatZoneTerms(fee: string, minOrder: BigNumber.Value, currency: string): string {
  return joinParts(
    new BigNumber(fee).isZero()
      ? t('zones.terms.free')
      : t('zones.terms.fee', { amount: formatMoney(fee, currency) }),
    new BigNumber(minOrder).gt(0) &&
      t('zones.terms.minOrder', { amount: formatMoney(minOrder, currency) }),
  );
}
