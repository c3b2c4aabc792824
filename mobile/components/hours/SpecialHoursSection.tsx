import type { SpecialHoursRead } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMembership } from '@/context/AccountContext';
import { useSpecialHours } from '@/hooks/hours/useSpecialHours';
import { t } from '@/services/i18n';
import { formatDateRange, formatDayHours } from '@/utils/hours/scheduleText';

function openNewSpecialHours(): void {
  router.push('/settings/special-hours/new');
}

function SpecialHoursRow({ specialHours }: { specialHours: SpecialHoursRead }): ReactNode {
  const { id, name, startDate, endDate, intervals, closedAllDay } = specialHours;
  const dateRange = formatDateRange(startDate, endDate, useMembership().storeTimezone);
  return (
    <NavigationRow
      icon={closedAllDay ? 'calendar' : 'moon'}
      tone={closedAllDay ? 'red' : 'purple'}
      title={name}
      subtitle={[dateRange, ...formatDayHours(intervals)].join(closedAllDay ? ' · ' : '\n')}
      onPress={() => router.push(`/settings/special-hours/${id}`)}
    />
  );
}

export function SpecialHoursSection(): ReactNode {
  const query = useSpecialHours();
  const addButton = (
    <Button
      variant="link"
      icon="plus"
      label={t('common.add')}
      accessibilityLabel={t('hours.special.add')}
      onPress={openNewSpecialHours}
    />
  );
  return (
    <>
      <SectionHeading title={t('hours.special.title')} action={addButton} />
      {!query.data && <QueryPlaceholder query={query} skeletonCardCount={1} />}
      {query.data?.length === 0 && (
        <NavigationRow
          icon="calendar"
          tone="neutral"
          title={t('hours.special.emptyTitle')}
          subtitle={t('hours.special.emptyHint')}
          onPress={openNewSpecialHours}
        />
      )}
      {query.data?.map((specialHours) => (
        <SpecialHoursRow key={specialHours.id} specialHours={specialHours} />
      ))}
    </>
  );
}
