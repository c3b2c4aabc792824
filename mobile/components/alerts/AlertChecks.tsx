import { type PushStatus, useGetPushStatus } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { getAdapters } from '@/adapters';
import { Skeleton } from '@/components/ui/Skeleton';
import { requestAlertPermission, useAlertPermission } from '@/hooks/alerts/useAlertPermission';
import { useTokenRegistration } from '@/hooks/alerts/usePushRegistration';
import { t } from '@/services/i18n';
import { selectIsOffline, useConnectivityStore, useIsOffline } from '@/stores/connectivity';
import { showErrorMessage } from '@/stores/snackbar';

import { AlertCheckCard } from './AlertCheckCard';

const PERMISSION_TONES = { granted: 'green', undetermined: 'amber', denied: 'red' } as const;
const CONNECTION_TONES = { live: 'green', polling: 'amber', offline: 'red' } as const;
const PUSH_TONES = {
  available: 'green',
  blocked: 'red',
  noToken: 'red',
  noGateway: 'amber',
  unknown: 'neutral',
} as const;

export function PermissionCheck(): ReactNode {
  const permission = useAlertPermission();
  if (!permission) {
    return <Skeleton cardCount={1} />;
  }
  return (
    <AlertCheckCard
      icon={permission === 'granted' ? 'bell' : 'bell-off'}
      tone={PERMISSION_TONES[permission]}
      title={t('alerts.inbox.title')}
      status={t(`alerts.permission.${permission}.status`)}
      detail={t(`alerts.permission.${permission}.message`)}
      action={
        permission !== 'granted' && {
          label: t(`alerts.permission.${permission}.action`),
          variant: 'secondary',
          onPress: () => requestAlertPermission(permission),
        }
      }
    />
  );
}

export function ConnectionCheck(): ReactNode {
  const state = useConnectivityStore((connectivity) => {
    if (selectIsOffline(connectivity)) return 'offline';
    return connectivity.isSocketOpen ? 'live' : 'polling';
  });
  return (
    <AlertCheckCard
      icon={state === 'offline' ? 'wifi-off' : 'wifi'}
      tone={CONNECTION_TONES[state]}
      title={t('alerts.check.connection.title')}
      status={t(`alerts.check.connection.${state}.status`)}
      detail={t(`alerts.check.connection.${state}.detail`)}
    />
  );
}

function getPushState(status: PushStatus | undefined, isAllowed: boolean): keyof typeof PUSH_TONES {
  if (!status) return 'unknown';
  if (!status.gatewayConfigured) return 'noGateway';
  if (!status.tokenRegistered) return 'noToken';
  return isAllowed ? 'available' : 'blocked';
}

export function PushCheck(): ReactNode {
  const statusQuery = useGetPushStatus({ query: { refetchOnMount: 'always' } });
  const registration = useTokenRegistration();
  const isOffline = useIsOffline();
  const state = getPushState(statusQuery.data, useAlertPermission() === 'granted');
  if (statusQuery.isLoading) {
    return <Skeleton cardCount={1} />;
  }

  function retryRegistration(): void {
    registration.mutate(undefined, {
      onError: () => showErrorMessage(t('errors.device_token_missing')),
    });
  }

  return (
    <AlertCheckCard
      icon="smartphone"
      tone={PUSH_TONES[state]}
      title={t('alerts.check.push.title')}
      status={t(`alerts.check.push.${state}.status`)}
      detail={t(`alerts.check.push.${state}.detail`)}
      action={
        (state === 'unknown' || state === 'noToken') && {
          label: t('common.retry'),
          isDisabled: isOffline,
          isLoading: registration.isPending,
          onPress: state === 'unknown' ? statusQuery.refetch : retryRegistration,
        }
      }
    />
  );
}

export function SoundCheck(): ReactNode {
  return (
    <AlertCheckCard
      icon="volume-2"
      tone="blue"
      title={t('alerts.check.sound.title')}
      detail={t('alerts.check.sound.detail')}
      action={{
        label: t('alerts.check.sound.play'),
        onPress: () => getAdapters().sound.playSound('newOrder'),
      }}
    />
  );
}
