/** Worklets, so that a drag can call them on the UI thread. */

const AUTO_SCROLL_MARGIN = 48;
/** In points per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 0.8;

/** Returns `categoryIds` with `categoryId` at `index`, which is clamped to the list. */
export function moveCategory(categoryIds: string[], categoryId: string, index: number): string[] {
  'worklet';
  const result = categoryIds.filter((id) => id !== categoryId);
  result.splice(Math.max(0, index), 0, categoryId);
  return result;
}

/** The signed scroll speed for a dragged row at these distances from the viewport's edges. */
export function getAutoScrollSpeed(topDistance: number, bottomDistance: number): number {
  'worklet';
  const overlap = Math.max(0, AUTO_SCROLL_MARGIN - Math.min(topDistance, bottomDistance));
  const speed = Math.min(1, overlap / AUTO_SCROLL_MARGIN) * MAX_AUTO_SCROLL_SPEED;
  return topDistance < AUTO_SCROLL_MARGIN ? -speed : speed;
}
