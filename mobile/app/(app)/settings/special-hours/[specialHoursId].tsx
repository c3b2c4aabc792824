import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { HoursScreenFrame } from '@/components/hours/HoursScreenFrame';
import { SpecialHoursForm } from '@/components/hours/SpecialHoursForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSpecialHours } from '@/hooks/hours/useSpecialHours';
import { t } from '@/services/i18n';
import { navigateBack } from '@/utils/navigation';

export default function EditSpecialHoursScreen(): ReactNode {
  const { specialHoursId } = useLocalSearchParams<{ specialHoursId: string }>();
  const query = useSpecialHours();
  const listedHours = query.data?.find(({ id }) => id === specialHoursId);
  // The form must stay mounted when a deletion removes its row from the list.
  const [specialHours, setSpecialHours] = useState(listedHours);
  if (listedHours && !specialHours) {
    setSpecialHours(listedHours);
  }

  const placeholder = query.data ? (
    <EmptyState
      icon="calendar"
      title={t('hours.special.missingTitle')}
      hint={t('hours.special.missingHint')}
      action={{ label: t('common.back'), onPress: navigateBack }}
    />
  ) : (
    <QueryPlaceholder query={query} />
  );
  return (
    <HoursScreenFrame title={t('hours.special.title')}>
      {specialHours ? (
        <SpecialHoursForm specialHours={specialHours} />
      ) : (
        <ScrollBody>{placeholder}</ScrollBody>
      )}
    </HoursScreenFrame>
  );
}
