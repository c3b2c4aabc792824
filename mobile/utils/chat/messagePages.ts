import type { MessagePage, MessageRead, ReadMarker } from '@jaras/api-client';

export function getSortedMessages(pages: MessagePage[]): MessageRead[] {
  return pages
    .flatMap((page) => page.items)
    .sort((first, second) => first.sequence - second.sequence);
}

/** Adds `message` to the first page, which holds the newest messages, unless a page has it. */
export function insertMessage(pages: MessagePage[], message: MessageRead): MessagePage[] {
  if (pages.some((page) => page.items.some(({ id }) => id === message.id))) {
    return pages;
  }
  return pages.map((page, index) =>
    index === 0 ? { ...page, items: [...page.items, message] } : page,
  );
}

export function applyReadMarker(pages: MessagePage[], marker: ReadMarker): MessagePage[] {
  const isNewlyRead = ({ senderType, sequence, readAt }: MessageRead): boolean =>
    senderType !== marker.readerType && sequence <= marker.lastSequence && readAt === null;
  return pages.map((page) => ({
    ...page,
    items: page.items.map((item) =>
      isNewlyRead(item) ? { ...item, readAt: marker.readAt } : item,
    ),
  }));
}

export function getUnreadMessages(messages: MessageRead[]): MessageRead[] {
  return messages.filter(({ senderType, readAt }) => senderType === 'customer' && readAt === null);
}
