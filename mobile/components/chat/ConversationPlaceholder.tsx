import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { spacing } from '@/constants/theme';
import type { Conversation } from '@/hooks/chat/useConversation';
import { t } from '@/services/i18n';

/** Replaces the message list while the conversation has no rows. */
export function ConversationPlaceholder({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const { query, isClosed } = conversation;
  const state = isClosed ? 'closed' : 'open';
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {query.data ? (
        <EmptyState
          icon="message-circle"
          tone="blue"
          title={t(`chat.empty.${state}.title`)}
          hint={t(`chat.empty.${state}.hint`)}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
