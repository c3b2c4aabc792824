/** Returns the fields of `values` that differ from `saved`, so a PATCH keeps others' edits. */
export function pickChanges<Values extends object>(values: Values, saved: Values): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(saved[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/**
 * Sends the fields of `values` that differ from `saved`, if there are any. This also completes a
 * retried creation, for which the server returns the first attempt without the edits made since.
 */
export async function saveChanges<Values extends object, Saved extends Values & { id: string }>(
  values: Values,
  saved: Saved,
  sendUpdate: (id: string, changes: Partial<Values>) => Promise<Saved>,
): Promise<Saved> {
  const changes = pickChanges(values, saved);
  return Object.keys(changes).length > 0 ? sendUpdate(saved.id, changes) : saved;
}

/** Replaces the element of `items` that has the id of `savedItem`, or appends `savedItem`. */
export function upsertItem<Item extends { id: string }>(items: Item[], savedItem: Item): Item[] {
  return items.some(({ id }) => id === savedItem.id)
    ? items.map((item) => (item.id === savedItem.id ? savedItem : item))
    : [...items, savedItem];
}
