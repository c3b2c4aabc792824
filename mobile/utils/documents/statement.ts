import type { AccountMembership, Statement, StatementDay } from '@jaras/api-client';

import type { HtmlDocument } from '@/adapters/files';
import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatCalendarDate } from '@/utils/dateFormat';
import { formatMonth } from '@/utils/finance/months';
import { CLOSING_BALANCE_TERMS, ENTRY_TOTAL_FIELDS, hasEntryTotals } from '@/utils/finance/totals';
import { formatAmount, formatMoney, getCurrencySymbol } from '@/utils/numberFormat';
import type { Instant } from '@/utils/storeTime';

import { html, type Markup, renderPage } from './markup';
import { formatTimestamp } from './timestamp';

const A4_PAGE_SIZE = { width: 595, height: 842 };

// Every text is dark, so the page stays legible where a printer omits backgrounds.
const STYLESHEET = `
  body { padding: 32px 44px 0; color: ${colors.text}; font-size: 11px; line-height: 16px; }
  header { display: flex; justify-content: space-between; align-items: center; gap: 32px; }
  header { padding-bottom: 12px; border-bottom: 4px solid ${colors.primary}; line-height: 1.3; }
  hgroup { flex: none; font-size: 15px; }
  h1 { font-size: 26px; }
  h2 { font-size: 16px; text-align: end; }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; margin: 16px 0; }
  dl div { padding: 8px 12px; border: 1px solid ${colors.cardBorder}; border-radius: 10px; }
  dl .closingBalance { border-color: ${colors.primary}; background: ${colors.primary}; }
  dd { font-size: 16px; font-weight: 700; line-height: 22px; }
  th, td { padding: 1.5px 8px; border-bottom: 1px solid ${colors.mutedFill}; }
  thead, tfoot { background: ${colors.screen}; font-weight: 700; line-height: 22px; }
  .number { direction: ltr; } /* Aligns the decimal points of a column in Arabic too. */
  footer { margin-top: 12px; color: ${colors.textMuted}; }
`;

function renderTotalsRow(label: string, totals: Statement | StatementDay): Markup {
  return html`<tr>
    <th>${label}</th>
    <td class="number">${totals.orderCount}</td>
    ${ENTRY_TOTAL_FIELDS.map((field) => html`<td class="number">${formatAmount(totals[field])}</td>`)}
  </tr>`;
}

function renderDayTable(statement: Statement): Markup {
  const headings = [
    t('common.tabs.orders'),
    ...ENTRY_TOTAL_FIELDS.map((field) => t(`finance.totals.${field}`)),
  ];
  const dayRows = statement.days
    .filter(hasEntryTotals)
    .map((day) => renderTotalsRow(formatCalendarDate(day.date, 'd MMMM'), day));
  return html`<table>
    <thead>
      <tr>
        <th>${t('finance.statement.date')}</th>
        ${headings.map((heading) => html`<th class="number">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${dayRows}
    </tbody>
    <tfoot>
      ${renderTotalsRow(t('finance.statement.total'), statement)}
    </tfoot>
  </table>`;
}

/** `fetchedAt` dates the figures, which can be of an unfinished month or from the offline cache. */
export function createStatementDocument(
  statement: Statement,
  { storeName, storeTimezone }: AccountMembership,
  fetchedAt: Instant,
): HtmlDocument {
  const heading = t('finance.sections.statement');
  const month = formatMonth(statement.month);
  const summaryItems = [...CLOSING_BALANCE_TERMS, 'closingBalance' as const].map(
    (field) =>
      html`<div class="${field}">
        <dt>${t(`finance.totals.${field}`)}</dt>
        <dd>${formatMoney(statement[field], statement.currency)}</dd>
      </div>`,
  );
  const footnote = t('finance.statement.footnote', {
    currency: getCurrencySymbol(statement.currency),
    time: formatTimestamp(fetchedAt, storeTimezone),
  });
  const body = html`
    <header>
      <hgroup>
        <h1>${heading}</h1>
        <p>${month}</p>
      </hgroup>
      <h2><bdi>${storeName}</bdi></h2>
    </header>
    <dl>${summaryItems}</dl>
    ${renderDayTable(statement)}
    <footer>${footnote}</footer>
  `;
  return {
    html: renderPage({ title: joinParts(heading, month), stylesheet: STYLESHEET, body }),
    pageSize: A4_PAGE_SIZE,
  };
}
