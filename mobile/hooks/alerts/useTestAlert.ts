import { RequestFailure, sendTestAlert } from '@jaras/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { showInfoMessage, showSuccessMessage } from '@/stores/snackbar';

import { useAlertPermission } from './useAlertPermission';
import { refetchPushStatus, useHasRemotePush } from './usePushRegistration';

/** Returns false if the server has no gateway, or has dropped this phone's token. */
async function requestRemoteAlert(): Promise<boolean> {
  try {
    await sendTestAlert();
    return true;
  } catch (error) {
    if (error instanceof RequestFailure && error.status === 409) return false;
    throw error;
  }
}

/** Tests the best route that an alert has to this phone: push, a local alert, or only the sound. */
export function useTestAlert(): UseMutationResult<void, RequestFailure, void> {
  const permission = useAlertPermission();
  const hasRemotePush = useHasRemotePush();
  const isOffline = useIsOffline();
  return useMutation({
    async mutationFn() {
      const { push, sound } = getAdapters();
      if (permission !== 'granted') {
        sound.playSound('newOrder');
        showInfoMessage(t('alerts.test.soundOnly'));
      } else if (hasRemotePush && !isOffline && (await requestRemoteAlert())) {
        showSuccessMessage(t('alerts.test.sentRemotely'));
      } else {
        const texts = { title: t('alerts.test.title'), body: t('alerts.test.body') };
        await push.showLocalAlert({ id: 'test', data: { type: 'test' }, ...texts });
        showInfoMessage(t('alerts.test.sentLocally'));
      }
    },
    onSuccess: () => void refetchPushStatus(),
  });
}
