import type { ReactNode } from 'react';

import { NotificationBell } from '@/components/alerts/NotificationBell';
import { Screen } from '@/components/shell/Screen';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';

interface FinanceFrameProps {
  action?: ReactNode;
  children: ReactNode;
}

export function FinanceFrame({ action, children }: FinanceFrameProps): ReactNode {
  const { storeName } = useMembership();
  return (
    <Screen
      title={t('common.tabs.finance')}
      subtitle={storeName}
      leading={null}
      actions={
        <>
          {action}
          <NotificationBell />
        </>
      }
    >
      {children}
    </Screen>
  );
}
