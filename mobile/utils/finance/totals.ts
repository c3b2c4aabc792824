import type { Statement, StatementDay } from '@jaras/api-client';
import BigNumber from 'bignumber.js';

/** The totals of a statement or of one of its days, one for each type of ledger entry. */
export const ENTRY_TOTAL_FIELDS = ['sales', 'commission', 'payouts', 'adjustments'] as const;

/** The fields of a statement whose sum is its `closingBalance`. */
export const CLOSING_BALANCE_TERMS = ['openingBalance', ...ENTRY_TOTAL_FIELDS] as const;

export function hasEntryTotals(totals: Statement | StatementDay): boolean {
  return ENTRY_TOTAL_FIELDS.some((field) => !new BigNumber(totals[field]).isZero());
}

/** Whether every amount of `statement` is 0, as in a new store. */
export function isEmptyStatement(statement: Statement): boolean {
  return new BigNumber(statement.openingBalance).isZero() && !hasEntryTotals(statement);
}
