import {
  getListMessagesQueryKey,
  listMessages,
  type MessagePage,
  type MessageRead,
} from '@jaras/api-client';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useMembership } from '@/context/AccountContext';
import { useServerTime } from '@/hooks/useServerTime';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { type ConversationKey, isSameConversation, useChatOutboxStore } from '@/stores/chatOutbox';
import { getSortedMessages, getUnreadMessages } from '@/utils/chat/messagePages';
import { buildChatRows, type ChatRow } from '@/utils/chat/rows';
import { CURSOR_PAGINATION } from '@/utils/pagination';

const PAGE_SIZE = 30;

export interface Conversation {
  query: UseInfiniteQueryResult<InfiniteData<MessagePage>>;
  rows: ChatRow[];
  unreadMessages: MessageRead[];
  /** Whether the server refuses new messages. */
  isClosed: boolean;
}

export function useConversation(key: ConversationKey): Conversation {
  const { orderId } = key;
  const { storeTimezone } = useMembership();
  const query = useInfiniteQuery({
    queryKey: getListMessagesQueryKey(orderId),
    queryFn: ({ pageParam, signal }) =>
      listMessages(orderId, { limit: PAGE_SIZE, cursor: pageParam }, { signal }),
    ...CURSOR_PAGINATION,
    ...PERSISTED_POLLED_QUERY,
    // Caching a frame marks the query as fresh, even if earlier frames were missed.
    refetchOnMount: 'always',
  });
  const queuedMessages = useChatOutboxStore(
    useShallow(({ messages }) => messages.filter((message) => isSameConversation(message, key))),
  );

  const pages = query.data?.pages;
  const closesAt = pages?.[0]?.closesAt;
  const isClosed = useServerTime((now) => (closesAt ? now >= Date.parse(closesAt) : false));
  const storedMessages = useMemo(() => getSortedMessages(pages ?? []), [pages]);
  const { hasNextPage } = query;
  const rows = useMemo(() => {
    const allRows = buildChatRows(storedMessages, queuedMessages, storeTimezone);
    // The first day may start on an unloaded page. Its row would move, and the scroll anchor too.
    return hasNextPage ? allRows.slice(1) : allRows;
  }, [storedMessages, queuedMessages, storeTimezone, hasNextPage]);
  return { query, rows, unreadMessages: getUnreadMessages(storedMessages), isClosed };
}
