import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '@/components/ui/DirectionalText';
import { colors, radii, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { isQueuedMessage, isStoreMessage } from '@/utils/chat/rows';

import { DeliveryFailure } from './DeliveryFailure';
import { MessagePhoto, type MessagePhotoProps } from './MessagePhoto';
import { MessageStatus } from './MessageStatus';

const TAIL_RADIUS = 4;

export const MessageBubble = memo(function MessageBubble({
  message,
  onOpenPhoto,
}: MessagePhotoProps): ReactNode {
  const isOwn = isStoreMessage(message);
  const isQueued = isQueuedMessage(message);
  const hasPhoto = Boolean(isQueued ? message.photoFileName : message.imageUrl);
  return (
    <>
      <View style={[styles.bubble, isOwn ? styles.own : styles.customer, hasPhoto && styles.photo]}>
        {/* The key resets the photo's state when the list recycles this row. */}
        {hasPhoto && (
          <MessagePhoto key={message.clientId} message={message} onOpenPhoto={onOpenPhoto} />
        )}
        {message.text ? (
          <DirectionalText
            text={message.text}
            color={isOwn ? colors.textOnDark : colors.text}
            accessibilityHint={t(isOwn ? 'chat.fromStore' : 'chat.fromCustomer')}
          />
        ) : null}
        <MessageStatus message={message} />
      </View>
      {isQueued && <DeliveryFailure message={message} />}
    </>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: TAIL_RADIUS,
    borderColor: colors.hero,
    backgroundColor: colors.hero,
  },
  customer: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: TAIL_RADIUS,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  photo: { width: 240 },
});
