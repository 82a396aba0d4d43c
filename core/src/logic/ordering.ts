type Ordered = { id: string; order: number };

/** Wide enough that about 20 insertions at one position each rewrite a single record. */
export const ORDER_GAP = 2 ** 20;

export function compareByOrder(first: Ordered, second: Ordered): number {
  if (first.order !== second.order) return first.order - second.order;
  return first.id < second.id ? -1 : 1;
}

function findInsertionIndex(sortedItems: readonly Ordered[], item: Ordered): number {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleItem = sortedItems[middleIndex];
    if (middleItem && compareByOrder(middleItem, item) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the items of both arrays in order, without sorting `sortedItems` again. */
export function insertByOrder<Item extends Ordered>(
  sortedItems: readonly Item[],
  newItems: readonly Item[],
): Item[] {
  const items = sortedItems.slice();
  for (const item of newItems) items.splice(findInsertionIndex(items, item), 0, item);
  return items;
}

/** An order value after every one of `items`. */
export function getNextOrder(items: Iterable<Ordered>): number {
  let maxOrder = 0;
  for (const item of items) maxOrder = Math.max(maxOrder, item.order);
  return maxOrder + ORDER_GAP;
}

/**
 * Moves one of `sortedItems` and returns only the items whose `order` changes. That is the moved
 * item alone, unless its new neighbors leave no integer between them.
 */
export function moveItemToIndex<Item extends Ordered>(
  sortedItems: readonly Item[],
  id: string,
  toIndex: number,
): Item[] {
  const movedItem = sortedItems.find((item) => item.id === id);
  if (!movedItem || !sortedItems[toIndex] || sortedItems[toIndex] === movedItem) return [];

  const items = sortedItems.filter((item) => item !== movedItem);
  const lowerBound = items[toIndex - 1]?.order ?? (items[0]?.order ?? 0) - 2 * ORDER_GAP;
  items.splice(toIndex, 0, movedItem);

  for (let itemCount = 1; ; itemCount += 1) {
    const upperBound = items[toIndex + itemCount]?.order;
    const gap =
      upperBound === undefined
        ? ORDER_GAP
        : Math.floor((upperBound - lowerBound) / (itemCount + 1));
    if (gap >= 1) {
      return items
        .slice(toIndex, toIndex + itemCount)
        .map((item, index) => ({ ...item, order: lowerBound + gap * (index + 1) }));
    }
  }
}
