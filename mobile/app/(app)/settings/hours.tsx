import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AvailabilityNotice } from '@/components/hours/AvailabilityNotice';
import { HoursScreenFrame } from '@/components/hours/HoursScreenFrame';
import { SpecialHoursSection } from '@/components/hours/SpecialHoursSection';
import { WeekCard } from '@/components/hours/WeekCard';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useMembership } from '@/context/AccountContext';
import { refetchSchedule } from '@/hooks/hours/refetchSchedule';
import { useWeeklyHours } from '@/hooks/hours/useWeeklyHours';
import { t } from '@/services/i18n';
import { isAllDay } from '@/utils/hours/intervals';

export default function WorkingHoursScreen(): ReactNode {
  const { storeId } = useMembership();
  const weekQuery = useWeeklyHours();
  const week = weekQuery.data?.days;
  const isAlwaysOpen = week?.every((day) => day.intervals.some(isAllDay));
  return (
    <HoursScreenFrame title={t('hours.title')}>
      <ScrollBody onRefresh={() => refetchSchedule(storeId)}>
        <AvailabilityNotice />
        {isAlwaysOpen && (
          <NavigationRow
            icon="zap"
            tone="amber"
            title={t('hours.week.setAll')}
            subtitle={t('hours.week.setAllHint')}
            onPress={() => router.push('/settings/day-hours')}
          />
        )}
        {week ? (
          <>
            <WeekCard week={week} />
            <SpecialHoursSection />
          </>
        ) : (
          <QueryPlaceholder query={weekQuery} />
        )}
      </ScrollBody>
    </HoursScreenFrame>
  );
}
