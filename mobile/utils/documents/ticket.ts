import type { AccountMembership, OrderItemRead, OrderRead } from '@jaras/api-client';

import type { HtmlDocument } from '@/adapters/files';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatClockTime } from '@/utils/dateFormat';
import { formatMoney, formatOrderNumber } from '@/utils/numberFormat';
import { formatLineAmount, listTotalTerms } from '@/utils/orders/amounts';
import { getStageLabel } from '@/utils/orders/stages';

import { html, type Markup, renderPage } from './markup';
import { formatTimestamp } from './timestamp';

/** 80 mm. */
const PAGE_WIDTH_POINTS = 227;
const FIXED_HEIGHT_POINTS = 250;
const LINE_HEIGHT_POINTS = 16;
const ITEM_PADDING_POINTS = 5;
const CHARACTERS_PER_LINE = 18;

// Black only, for thermal paper, of whose 80 mm the middle 72 mm are printable.
const STYLESHEET = `
  body { max-width: 80mm; margin: auto; padding: 4mm; color: #000; font-size: 14px; line-height: 20px; }
  header { text-align: center; }
  bdi { white-space: pre-line; }
  h1 { font-size: 36px; line-height: 44px; }
  h2 { padding: 4px; border: 2px solid; font-size: 15px; }
  section { margin-top: 8px; padding-top: 8px; border-top: 1px dashed; }
  .items td { padding: 3px 0; vertical-align: top; }
  .items .quantity { padding-inline-end: 6px; font-weight: 700; white-space: nowrap; }
  .items .name { width: 100%; padding-inline-end: 6px; }
  .item-note { padding-inline-start: 6px; border-inline-start: 2px solid; }
  .total { font-size: 17px; font-weight: 700; line-height: 28px; }
`;

/** The page height in points that fits the ticket, so that a roll printer cuts it only once. */
function estimatePageHeight(order: OrderRead, storeName: string): number {
  const paragraphs = [
    storeName,
    order.customerName,
    order.addressText ?? '',
    order.notes && `${t('orderDetail.ticket.note')}\n${order.notes}`,
    ...order.items.flatMap(({ nameSnapshot, note }) => [nameSnapshot, note]),
  ].flatMap((text) => text.split('\n'));
  const lineCount = paragraphs.reduce(
    (count, { length }) => count + Math.ceil(length / CHARACTERS_PER_LINE),
    0,
  );
  return (
    FIXED_HEIGHT_POINTS + lineCount * LINE_HEIGHT_POINTS + order.items.length * ITEM_PADDING_POINTS
  );
}

/** The promised time, or the outcome of an order that must not be prepared. */
function formatTicketStatus({ stage, readyBy }: OrderRead, timeZone: string): string | null {
  if (stage === 'rejected' || stage === 'cancelled') return getStageLabel(stage);
  return readyBy && t('orders.milestones.preparing', { time: formatClockTime(readyBy, timeZone) });
}

function renderItem(item: OrderItemRead): Markup {
  const { qty, nameSnapshot, note } = item;
  return html`<tr>
    <td class="quantity">${qty}×</td>
    <td class="name">
      <b><bdi>${nameSnapshot}</bdi></b>
      ${note && html`<p class="item-note"><bdi>${note}</bdi></p>`}
    </td>
    <td class="number">${formatLineAmount(item)}</td>
  </tr>`;
}

function renderTotals(order: OrderRead): Markup {
  const termRows = listTotalTerms(order).map(
    ({ label, value }) =>
      html`<tr>
        <th>${label}</th>
        <td class="number">${value}</td>
      </tr>`,
  );
  return html`<table>
    ${termRows}
    <tr class="total">
      <th>${t('orderDetail.totals.total')}</th>
      <td class="number">${formatMoney(order.total, order.currency)}</td>
    </tr>
  </table>`;
}

export function createTicketDocument(
  order: OrderRead,
  { storeName, storeTimezone }: AccountMembership,
): HtmlDocument {
  const number = formatOrderNumber(order.number);
  const fulfilment = t(`orders.fulfilment.${order.fulfilment}`);
  const body = html`
    <header>
      <b><bdi>${storeName}</bdi></b>
      <p>${formatTimestamp(order.createdAt, storeTimezone)}</p>
      <h1>${number}</h1>
      <h2>${joinParts(fulfilment, formatTicketStatus(order, storeTimezone))}</h2>
    </header>
    <section>
      <b><bdi>${order.customerName}</bdi></b>
      <p><bdi dir="ltr">${order.customerPhoneMasked}</bdi></p>
      ${order.addressText && html`<p><bdi>${order.addressText}</bdi></p>`}
    </section>
    ${
      order.notes &&
      html`<section>
        <b>${t('orderDetail.ticket.note')}</b>
        <p><bdi>${order.notes}</bdi></p>
      </section>`
    }
    <section>
      <table class="items">
        ${order.items.map(renderItem)}
      </table>
    </section>
    <section>${renderTotals(order)}</section>
  `;
  return {
    html: renderPage({ title: t('orderDetail.title', { number }), stylesheet: STYLESHEET, body }),
    pageSize: { width: PAGE_WIDTH_POINTS, height: estimatePageHeight(order, storeName) },
  };
}
