import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageSourceSheet } from '@/components/media/ImageSourceSheet';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { sizes, spacing } from '@/constants/theme';
import {
  attachDraftPhoto,
  enqueueDraft,
  isDraftSendable,
  removeDraftPhoto,
  setDraftText,
} from '@/services/chat/drafts';
import { t } from '@/services/i18n';
import { type ConversationKey, isSameConversation, useChatOutboxStore } from '@/stores/chatOutbox';
import { showErrorMessage } from '@/stores/snackbar';

import { ChatFooter } from './ChatFooter';
import { DraftPhoto } from './DraftPhoto';

const MAX_TEXT_LENGTH = 1000;

interface MessageComposerProps {
  conversationKey: ConversationKey;
  quickReplies: string[];
  onSend: () => void;
}

export function MessageComposer({
  conversationKey,
  quickReplies,
  onSend,
}: MessageComposerProps): ReactNode {
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const draft = useChatOutboxStore(({ drafts }) =>
    drafts.find((candidate) => isSameConversation(candidate, conversationKey)),
  );
  const text = draft?.text ?? '';
  // The server counts code points. `maxLength` counts UTF-16 units, and truncates a paste silently.
  const textLength = [...text.trim()].length;
  const isTooLong = textLength > MAX_TEXT_LENGTH;

  function attachPhoto(uri: string): void {
    attachDraftPhoto(conversationKey, uri).catch(() =>
      showErrorMessage(t('chat.photo.saveFailed')),
    );
  }

  function sendDraft(): void {
    enqueueDraft(conversationKey);
    onSend();
  }

  return (
    <>
      {!draft && (
        <View style={styles.quickReplies}>
          <ChipRow>
            {quickReplies.map((reply) => (
              <Chip
                key={reply}
                role="button"
                label={reply}
                onPress={() => setDraftText(conversationKey, reply)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ChatFooter>
        {draft?.photoFileName && (
          <DraftPhoto
            fileName={draft.photoFileName}
            onRemove={() => removeDraftPhoto(conversationKey)}
          />
        )}
        {isTooLong && (
          <FieldError message={t('chat.tooLong', { length: textLength, max: MAX_TEXT_LENGTH })} />
        )}
        <View style={styles.controls}>
          <IconButton
            icon="camera"
            variant="outline"
            size={sizes.button}
            label={t('common.photo.add')}
            onPress={() => setIsChoosingPhoto(true)}
          />
          <View style={styles.field}>
            <TextField
              multiline
              isLabelHidden
              label={t('chat.message')}
              placeholder={t('chat.message')}
              value={text}
              onChangeText={(value) => setDraftText(conversationKey, value)}
              style={[styles.input, text === '' && styles.emptyInput]}
            />
          </View>
          <IconButton
            icon="send"
            variant="primary"
            size={sizes.button}
            label={t('chat.send')}
            isDisabled={isTooLong || !isDraftSendable(draft)}
            onPress={sendDraft}
          />
        </View>
      </ChatFooter>
      {isChoosingPhoto && (
        <ImageSourceSheet onChoose={attachPhoto} onClose={() => setIsChoosingPhoto(false)} />
      )}
    </>
  );
}

const INPUT_HEIGHT = sizes.button - 2 * sizes.border;

const styles = StyleSheet.create({
  quickReplies: { paddingHorizontal: spacing.gutter, paddingTop: 2, paddingBottom: 10 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.tight },
  field: { flex: 1 },
  input: { minHeight: INPUT_HEIGHT, maxHeight: 130, paddingTop: 12, paddingBottom: 6 },
  // A multiline input can keep its grown height after its value is cleared.
  emptyInput: { height: INPUT_HEIGHT },
});
