/** The totals of a statement or of one of its days, one for each type of ledger entry. */
export const ENTRY_TOTAL_FIELDS = ['sales', 'commission', 'payouts', 'adjustments'] as const;

/** The fields of a statement whose sum is its `closingBalance`. */
export const CLOSING_BALANCE_TERMS = ['openingBalance', ...ENTRY_TOTAL_FIELDS] as const;
