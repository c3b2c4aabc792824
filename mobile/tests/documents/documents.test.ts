import type { OrderDetail } from '@jaras/api-client';

import { activateLanguage } from '@/services/i18n';
import { createStatementDocument } from '@/utils/documents/statement';
import { createTicketDocument } from '@/utils/documents/ticket';

import { buildMembership } from '../support/account';
import { NOW } from '../support/appState';
import { buildStatement } from '../support/finance';
import { buildOrder, buildOrderItem } from '../support/orders';

const MARKUP_TEXT = '<i>Fish & "chips"</i>';
const ESCAPED_TEXT = '&#60;i&#62;Fish &#38; &#34;chips&#34;&#60;/i&#62;';

function createTicket(overrides: Partial<OrderDetail> = {}, membership = buildMembership()) {
  return createTicketDocument(buildOrder(overrides), membership);
}

function createStatement(membership = buildMembership()) {
  return createStatementDocument(buildStatement(), membership, NOW);
}

function extractText({ html }: { html: string }) {
  return html.slice(html.indexOf('<body>')).replace(/(<[^>]+>|\s)+/g, ' ');
}

describe('ticket', () => {
  test('every field with typed text is escaped', () => {
    const items = [buildOrderItem({ nameSnapshot: MARKUP_TEXT, note: MARKUP_TEXT })];
    const order = {
      customerName: MARKUP_TEXT,
      addressText: MARKUP_TEXT,
      notes: MARKUP_TEXT,
      items,
    };

    const { html } = createTicket(order, buildMembership({ storeName: MARKUP_TEXT }));

    expect(html).not.toContain('<i>');
    expect(html.match(new RegExp(ESCAPED_TEXT, 'g'))).toHaveLength(6);
  });

  test('a pickup order without a discount has two totals', () => {
    expect(extractText(createTicket())).toContain(
      '2× Chicken shawarma 50.00 Subtotal 50.00 Total SAR 50.00',
    );
  });

  test('a delivery order shows its discount and fee', () => {
    const ticket = createTicket({
      fulfilment: 'delivery',
      discount: '4.00',
      deliveryFee: '7.00',
      total: '53.00',
    });

    expect(extractText(ticket)).toContain('Discount −4.00 Delivery fee 7.00 Total SAR 53.00');
  });

  test("times are in the store's time zone", () => {
    const ticket = createTicket({ stage: 'preparing', readyBy: '2027-01-11T09:20:00Z' });

    expect(extractText(ticket)).toContain(
      '11 January 2027, 12:00 PM #1048 Pickup · Ready by 12:20 PM',
    );
  });

  test('a cancelled order shows its outcome in place of the promised time', () => {
    const ticket = createTicket({ stage: 'cancelled', readyBy: NOW });

    expect(extractText(ticket)).toContain('Pickup · Cancelled');
  });

  test('the page is 80 mm wide and grows with the text', () => {
    const shortPage = createTicket().pageSize;
    const longPage = createTicket({ notes: 'Ring twice. '.repeat(20) }).pageSize;

    expect(Math.round((longPage.width / 72) * 25.4)).toBe(80);
    expect(longPage.height).toBeGreaterThan(shortPage.height);
  });

  test('in Arabic it is translated and right to left', async () => {
    await activateLanguage('ar');

    const ticket = createTicket({ items: [buildOrderItem({ nameSnapshot: 'شاورما' })] });

    expect(ticket.html).toContain('<html lang="ar" dir="rtl">');
    expect(extractText(ticket)).toMatch(/2× شاورما.*الإجمالي/);
  });
});

describe('statement', () => {
  test("the store's name is escaped", () => {
    expect(createStatement(buildMembership({ storeName: MARKUP_TEXT })).html).toContain(
      ESCAPED_TEXT,
    );
  });

  test('the table has a row for each day with entries, then the totals', () => {
    const expectedRows = [
      '1 January 12 1,204.00 −120.40 0.00 0.00',
      '3 January 0 0.00 0.00 −11,950.00 35.00',
      'Total 12 1,204.00 −120.40 −11,950.00 35.00',
    ];

    expect(extractText(createStatement())).toContain(expectedRows.join(' '));
  });

  test('the footnote dates the figures', () => {
    expect(extractText(createStatement())).toContain('as of 11 January 2027, 12:00 PM');
  });
});
