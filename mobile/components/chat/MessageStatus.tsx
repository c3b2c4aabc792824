import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { type ChatMessage, isQueuedMessage, isStoreMessage } from '@/utils/chat/rows';
import { formatClockTime } from '@/utils/dateFormat';

function describeStatus(message: ChatMessage, timeZone: string): { label: string; icon?: Glyph } {
  if (isQueuedMessage(message)) {
    return message.failureCode
      ? { label: t('chat.status.failed'), icon: 'alert-circle' }
      : { label: t('chat.status.pending'), icon: 'clock' };
  }
  const receipt = t(message.readAt ? 'chat.status.read' : 'chat.status.sent');
  const time = formatClockTime(message.sentAt, timeZone);
  return { label: joinParts(time, isStoreMessage(message) && receipt) };
}

export function MessageStatus({ message }: { message: ChatMessage }): ReactNode {
  const { label, icon } = describeStatus(message, useMembership().storeTimezone);
  const color = isStoreMessage(message) ? colors.textOnDarkMuted : colors.textMuted;
  return (
    <View style={styles.status}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 4 },
});
