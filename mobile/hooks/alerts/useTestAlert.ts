import { type RequestFailure, sendTestAlert } from '@jaras/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { showErrorMessage, showSuccessMessage } from '@/stores/snackbar';

import { useAlertPermission } from './useAlertPermission';
import { useHasRemotePush } from './usePushRegistration';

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
        showErrorMessage(t('alerts.test.soundOnly'));
      } else if (hasRemotePush && !isOffline) {
        await sendTestAlert();
        showSuccessMessage(t('alerts.test.sentRemotely'));
      } else {
        const texts = { title: t('alerts.test.title'), body: t('alerts.test.body') };
        await push.showLocalAlert({ id: 'test', data: { type: 'test' }, ...texts });
        showSuccessMessage(t('alerts.test.sentLocally'));
      }
    },
  });
}
