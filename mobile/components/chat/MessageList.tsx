import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ImageSource } from 'expo-image';
import { type ReactNode, type RefObject, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListCell } from '@/components/ui/ListCell';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { spacing } from '@/constants/theme';
import type { Conversation } from '@/hooks/chat/useConversation';
import { useReadReceipt } from '@/hooks/chat/useReadReceipt';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { showErrorMessage } from '@/stores/snackbar';
import type { ChatRow } from '@/utils/chat/rows';
import { describeError } from '@/utils/errorMessages';
import { createNextPageLoader } from '@/utils/pagination';

import { DaySeparator } from './DaySeparator';
import { MessageBubble } from './MessageBubble';
import { PhotoViewer } from './PhotoViewer';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.2;
const BOTTOM_ANCHORED = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function isScrolledToEnd(event: NativeScrollEvent): boolean {
  const { height } = event.layoutMeasurement;
  return event.contentSize.height - event.contentOffset.y - height <= height * END_THRESHOLD;
}

interface MessageListProps {
  orderId: string;
  conversation: Conversation;
  listRef: RefObject<FlashListRef<ChatRow> | null>;
}

export function MessageList({ orderId, conversation, listRef }: MessageListProps): ReactNode {
  const { query, rows, unreadMessages } = conversation;
  const isOffline = useIsOffline();
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [viewedPhoto, setViewedPhoto] = useState<ImageSource | null>(null);
  useReadReceipt(orderId, isAtEnd && !viewedPhoto ? unreadMessages.at(-1)?.id : undefined);

  const { hasNextPage } = query;
  const loadNextPage = createNextPageLoader(query);
  async function loadOlderPage(): Promise<void> {
    const { error } = await loadNextPage();
    if (error) showErrorMessage(describeError(error));
  }

  const header = (
    <View style={styles.header}>
      {!query.data && <QueryPlaceholder query={query} skeletonCardCount={2} />}
      {hasNextPage && (
        <Button
          variant="link"
          label={t('chat.loadEarlier')}
          isLoading={query.isFetchingNextPage}
          isDisabled={isOffline}
          onPress={loadOlderPage}
        />
      )}
    </View>
  );
  return (
    <View style={styles.container}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item.type === 'day' ? (
              <DaySeparator date={item.date} />
            ) : (
              <MessageBubble message={item.message} onOpenPhoto={setViewedPhoto} />
            )}
          </View>
        )}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={BOTTOM_ANCHORED}
        onStartReached={hasNextPage && !isOffline ? loadOlderPage : undefined}
        onScroll={({ nativeEvent }) => setIsAtEnd(isScrolledToEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {!isAtEnd && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="chevrons-down"
            variant="outline"
            label={t('chat.scrollToLatest')}
            badgeCount={unreadMessages.length}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
      {viewedPhoto && <PhotoViewer source={viewedPhoto} onClose={() => setViewedPhoto(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: 4 },
  row: { paddingHorizontal: spacing.gutter, paddingBottom: 10 },
  scrollButton: { position: 'absolute', end: spacing.gutter, bottom: spacing.gap },
});
