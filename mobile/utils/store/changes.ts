/** Returns the fields of `values` that differ from `saved`, so a PATCH keeps others' edits. */
export function pickChanges<Values extends object>(values: Values, saved: Values): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(saved[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
