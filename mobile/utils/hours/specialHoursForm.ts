import type { SpecialHoursCreate, SpecialHoursRead } from '@jaras/api-client';
import { z } from 'zod';

import { t } from '@/services/i18n';
import { createRequiredTextSchema } from '@/utils/fieldSchemas';

import { createDraft, type DayDraft, getDraftIntervals, serializeDay } from './dayDraft';

const MAX_NAME_LENGTH = 60;

const dateSchema = z.iso.date({ error: () => t('hours.special.dateRequired') });

export const specialHoursSchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    startDate: dateSchema,
    endDate: dateSchema,
    draft: z.custom<DayDraft>(),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: () => t('hours.special.endsBeforeStart'),
  })
  .transform(({ draft, ...fields }): SpecialHoursCreate => ({
    ...fields,
    ...serializeDay(getDraftIntervals(draft)),
  }));

export function getSpecialHoursValues(
  specialHours: SpecialHoursRead | undefined,
): z.input<typeof specialHoursSchema> {
  const { name = '', startDate = '', endDate = '', intervals = [] } = specialHours ?? {};
  return { name, startDate, endDate, draft: createDraft(intervals) };
}
