import type { ReactNode } from 'react';

import {
  ConnectionCheck,
  PermissionCheck,
  PushCheck,
  SoundCheck,
} from '@/components/alerts/AlertChecks';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTestAlert } from '@/hooks/alerts/useTestAlert';
import { t } from '@/services/i18n';

export default function AlertCheckScreen(): ReactNode {
  const testAlert = useTestAlert();
  return (
    <Screen title={t('alerts.check.title')}>
      <ScrollBody
        footer={
          <Button
            size="main"
            label={t('alerts.test.send')}
            isLoading={testAlert.isPending}
            onPress={testAlert.mutate}
          />
        }
      >
        <PermissionCheck />
        <ConnectionCheck />
        <PushCheck />
        <SoundCheck />
      </ScrollBody>
    </Screen>
  );
}
