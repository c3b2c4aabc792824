import type { StoreRead } from '@jaras/api-client';
import { z } from 'zod';

import { amountSchema, createIntegerSchema, createOptionalTextSchema } from '@/utils/fieldSchemas';
import { normalizeTypedText } from '@/utils/typedInput';

/** An empty field means no minimum. */
export const minOrderSchema = z
  .string()
  .transform((text) => normalizeTypedText(text) || '0')
  .pipe(amountSchema);

export const fulfilmentSchema = z.object({
  pickupEnabled: z.boolean(),
  pickupInstructions: createOptionalTextSchema(500),
  selfDeliveryEnabled: z.boolean(),
  selfDeliveryFee: amountSchema,
  selfDeliveryMinOrder: minOrderSchema,
  selfDeliveryEtaMin: createIntegerSchema(1, 240),
});

export function getFulfilmentValues(store: StoreRead): z.input<typeof fulfilmentSchema> {
  return {
    pickupEnabled: store.pickupEnabled,
    pickupInstructions: store.pickupInstructions,
    selfDeliveryEnabled: store.selfDeliveryEnabled,
    selfDeliveryFee: store.selfDeliveryFee,
    selfDeliveryMinOrder: store.selfDeliveryMinOrder,
    selfDeliveryEtaMin: String(store.selfDeliveryEtaMin),
  };
}

export type FulfilmentFlags = Pick<StoreRead, 'pickupEnabled' | 'selfDeliveryEnabled'>;

/** `zoneCount` is undefined while the zones load. */
export function findFulfilmentWarning(
  { pickupEnabled, selfDeliveryEnabled }: FulfilmentFlags,
  zoneCount: number | undefined,
): 'bothOff' | 'noZonesOrPickup' | 'noZones' | undefined {
  if (!pickupEnabled && !selfDeliveryEnabled) return 'bothOff';
  if (selfDeliveryEnabled && zoneCount === 0) return pickupEnabled ? 'noZones' : 'noZonesOrPickup';
  return undefined;
}
