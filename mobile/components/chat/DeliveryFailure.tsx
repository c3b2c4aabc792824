import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldFrame';
import { spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { type QueuedMessage, removeQueuedMessage, retryQueuedMessage } from '@/stores/chatOutbox';
import { requestConfirmation } from '@/stores/confirmation';
import { canRetryManually } from '@/utils/chat/retryPolicy';

async function confirmDeletion(message: QueuedMessage): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('chat.failure.deleteTitle'),
    message: t('chat.failure.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) {
    removeQueuedMessage(message);
  }
}

/** The reason and the actions beneath a failed message; nothing while it is pending. */
export function DeliveryFailure({ message }: { message: QueuedMessage }): ReactNode {
  if (!message.failureCode) {
    return null;
  }
  const reason = t(`errors.${message.failureCode}`, { defaultValue: t('errors.internal_error') });
  return (
    <View style={styles.failure}>
      <FieldError message={reason} />
      <View style={styles.actions}>
        <Chip
          role="button"
          icon="trash-2"
          label={t('common.delete')}
          onPress={() => void confirmDeletion(message)}
        />
        {canRetryManually(message) && (
          <Chip
            role="button"
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => retryQueuedMessage(message.clientId)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '80%', alignSelf: 'flex-end', alignItems: 'flex-end', gap: 6, marginTop: 6 },
  actions: { flexDirection: 'row', gap: spacing.tight },
});
