import { getSortedMessages } from '@/utils/chat/messagePages';
import { buildChatRows, type ChatRow } from '@/utils/chat/rows';

import { buildPage } from '../support/api';
import { buildMessage, buildOwnMessage, buildQueuedMessage } from '../support/chat';

const TIME_ZONE = 'Asia/Riyadh';

function describeRow(row: ChatRow) {
  return row.type === 'day' ? row.date : row.message.text;
}

test('messages are sorted by sequence across pages', () => {
  const pages = [
    [4, 3],
    [1, 2],
  ].map((sequences) => ({
    ...buildPage(sequences.map((sequence) => buildMessage(sequence))),
    closesAt: null,
  }));

  expect(getSortedMessages(pages).map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4]);
});

test("a day starts at midnight in the store's time zone", () => {
  const messages = [
    buildMessage(1, { sentAt: '2027-01-10T20:59:00Z' }),
    buildMessage(2, { sentAt: '2027-01-10T21:00:00Z' }),
    buildMessage(3),
  ];

  const rows = buildChatRows(messages, [], TIME_ZONE);

  expect(rows.map(describeRow)).toEqual(['2027-01-10', 'Text 1', '2027-01-11', 'Text 2', 'Text 3']);
});

test("queued messages come last, under today's date", () => {
  const messages = [buildMessage(1, { sentAt: '2027-01-09T09:00:00Z' })];

  const rows = buildChatRows(messages, [buildQueuedMessage()], TIME_ZONE);

  expect(rows.map(describeRow)).toEqual(['2027-01-09', 'Text 1', '2027-01-11', 'On the way']);
});

test('a stored message hides its queued copy', () => {
  const queuedMessage = buildQueuedMessage();
  const storedMessage = buildOwnMessage(1, { clientId: queuedMessage.clientId });

  const rows = buildChatRows([storedMessage], [queuedMessage], TIME_ZONE);

  expect(rows).toMatchObject([{ type: 'day' }, { message: storedMessage }]);
});
