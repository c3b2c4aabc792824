import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChatFooter } from '@/components/chat/ChatFooter';
import { ConversationPlaceholder } from '@/components/chat/ConversationPlaceholder';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useAccount, useMembership } from '@/context/AccountContext';
import { useConversation } from '@/hooks/chat/useConversation';
import { useOrder } from '@/hooks/orders/useOrder';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { getQuickReplies } from '@/utils/chat/quickReplies';
import type { ChatRow } from '@/utils/chat/rows';
import { formatOrderNumber } from '@/utils/numberFormat';
import { getStageLabel } from '@/utils/orders/stages';

export default function OrderChatScreen(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const order = useOrder(orderId).data;
  const membership = useMembership();
  const { storeId } = order ?? membership;
  const conversationKey = { userId: useAccount().user.id, storeId, orderId };
  const conversation = useConversation(conversationKey);
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const insets = useSafeAreaInsets();

  const subtitle =
    order &&
    joinParts(
      t('orderDetail.title', { number: formatOrderNumber(order.number) }),
      getStageLabel(order.stage),
    );
  const orderButton = (
    <IconButton
      icon="clipboard"
      variant="onDark"
      label={t('chat.viewOrder')}
      onPress={() => router.dismissTo(`/orders/${orderId}`)}
    />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the footer's safe-area padding.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen
        key={orderId}
        title={order?.customerName ?? t('chat.title')}
        subtitle={subtitle}
        actions={orderButton}
        offlineMessage={conversation.isClosed ? undefined : t('chat.offline')}
      >
        {conversation.rows.length > 0 ? (
          <MessageList orderId={orderId} conversation={conversation} listRef={listRef} />
        ) : (
          <ConversationPlaceholder conversation={conversation} />
        )}
        {conversation.isClosed ? (
          <ChatFooter>
            <Notice
              tone="neutral"
              icon="lock"
              title={t('chat.closed')}
              message={t('errors.chat_closed')}
            />
          </ChatFooter>
        ) : (
          <MessageComposer
            conversationKey={conversationKey}
            quickReplies={order ? getQuickReplies(order.stage, order.fulfilment) : []}
            onSend={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
