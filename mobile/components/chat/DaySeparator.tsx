import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { useServerTime } from '@/hooks/useServerTime';
import { formatRelativeDate } from '@/utils/dateFormat';

export function DaySeparator({ date }: { date: string }): ReactNode {
  const { storeTimezone } = useMembership();
  // The label changes at midnight.
  const label = useServerTime(() => formatRelativeDate(date, storeTimezone));
  return (
    <AppText role="heading" variant="meta" color={colors.textMuted} isCentered>
      {label}
    </AppText>
  );
}
