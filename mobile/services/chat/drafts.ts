import { randomUUID } from 'expo-crypto';

import { getAdapters } from '@/adapters';
import {
  type ConversationKey,
  deletePhotoFile,
  isSameConversation,
  type MessageDraft,
  useChatOutboxStore,
} from '@/stores/chatOutbox';

function getDraft(key: ConversationKey): MessageDraft {
  const { drafts } = useChatOutboxStore.getState();
  return drafts.find((draft) => isSameConversation(draft, key)) ?? { ...key, text: '' };
}

function omitDraft(drafts: MessageDraft[], key: ConversationKey): MessageDraft[] {
  return drafts.filter((draft) => !isSameConversation(draft, key));
}

function updateDraft(key: ConversationKey, changes: Partial<MessageDraft>): void {
  const draft = { ...getDraft(key), ...changes };
  const hasContent = draft.text !== '' || draft.photoFileName !== undefined;
  useChatOutboxStore.setState(({ drafts }) => ({
    drafts: omitDraft(drafts, key).concat(hasContent ? [draft] : []),
  }));
}

export function setDraftText(key: ConversationKey, text: string): void {
  updateDraft(key, { text });
}

export function removeDraftPhoto(key: ConversationKey): void {
  const previousDraft = getDraft(key);
  updateDraft(key, { photoFileName: undefined });
  deletePhotoFile(previousDraft);
}

/** Copies the image at `uri` to permanent storage and makes it the draft's only photo. */
export async function attachDraftPhoto(key: ConversationKey, uri: string): Promise<void> {
  const photoFileName = `chat-${randomUUID()}.${uri.endsWith('.png') ? 'png' : 'jpg'}`;
  await getAdapters().files.storeFile(uri, photoFileName);
  removeDraftPhoto(key);
  updateDraft(key, { photoFileName });
}

export function isDraftSendable(draft: MessageDraft | undefined): boolean {
  return Boolean(draft?.text.trim() || draft?.photoFileName);
}

/** Moves the draft to the queue in one write, so that a crash cannot lose or duplicate it. */
export function enqueueDraft(key: ConversationKey): void {
  const draft = getDraft(key);
  if (isDraftSendable(draft)) {
    useChatOutboxStore.setState(({ messages, drafts }) => ({
      messages: [...messages, { ...draft, text: draft.text.trim(), clientId: randomUUID() }],
      drafts: omitDraft(drafts, key),
    }));
  }
}
