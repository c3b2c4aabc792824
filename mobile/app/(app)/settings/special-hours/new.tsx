import type { ReactNode } from 'react';

import { HoursScreenFrame } from '@/components/hours/HoursScreenFrame';
import { SpecialHoursForm } from '@/components/hours/SpecialHoursForm';
import { t } from '@/services/i18n';

export default function NewSpecialHoursScreen(): ReactNode {
  return (
    <HoursScreenFrame title={t('hours.special.add')}>
      <SpecialHoursForm />
    </HoursScreenFrame>
  );
}
