import {
  getListMessagesQueryKey,
  type MessagePage,
  type MessageRead,
  type ReadMarker,
} from '@jaras/api-client';
import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/services/queryClient';
import { applyReadMarker, insertMessage } from '@/utils/chat/messagePages';

export async function refetchConversation(orderId: string): Promise<void> {
  const queryKey = getListMessagesQueryKey(orderId);
  // `invalidateQueries` alone would reuse a first request that is still in flight.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function updateConversation(
  orderId: string,
  updatePages: (pages: MessagePage[]) => MessagePage[],
): void {
  const queryKey = getListMessagesQueryKey(orderId);
  const conversation = queryClient.setQueryData<InfiniteData<MessagePage>>(
    queryKey,
    (data) => data && { ...data, pages: updatePages(data.pages) },
  );
  // A response in flight may predate this change and would overwrite it.
  if (!conversation || queryClient.isFetching({ queryKey }) > 0) {
    void refetchConversation(orderId);
  }
}

export function cacheMessage(message: MessageRead): void {
  updateConversation(message.orderId, (pages) => insertMessage(pages, message));
}

export function cacheReadMarker(marker: ReadMarker): void {
  updateConversation(marker.orderId, (pages) => applyReadMarker(pages, marker));
}
