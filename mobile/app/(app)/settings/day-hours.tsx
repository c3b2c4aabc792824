import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DayHoursForm } from '@/components/hours/DayHoursForm';
import { HoursScreenFrame } from '@/components/hours/HoursScreenFrame';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useWeeklyHours } from '@/hooks/hours/useWeeklyHours';
import { t } from '@/services/i18n';
import { formatWeekday, listWeekdays } from '@/utils/hours/weekdays';

/** Edits the day of the `weekday` parameter, or the whole week without a valid one. */
export default function DayHoursScreen(): ReactNode {
  const params = useLocalSearchParams<{ weekday?: string }>();
  const weekday = listWeekdays().find((option) => String(option) === params.weekday);
  const weekQuery = useWeeklyHours();
  return (
    <HoursScreenFrame
      title={weekday === undefined ? t('hours.week.setAll') : formatWeekday(weekday)}
    >
      {weekQuery.data ? (
        <DayHoursForm week={weekQuery.data.days} weekday={weekday} />
      ) : (
        <ScrollBody>
          <QueryPlaceholder query={weekQuery} />
        </ScrollBody>
      )}
    </HoursScreenFrame>
  );
}
