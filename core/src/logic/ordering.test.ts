import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareByOrder, insertByOrder, moveItemToIndex, ORDER_GAP } from './ordering';

function createItems(orders) {
  return orders.map((order, index) => ({ id: `item${index}`, order })).sort(compareByOrder);
}

test('inserting by order equals sorting all the items', () => {
  const ordersArbitrary = fc.array(fc.integer({ min: 0, max: 5 }));
  fc.assert(
    fc.property(ordersArbitrary, ordersArbitrary, (orders, newOrders) => {
      const items = createItems(orders);
      const newItems = newOrders.map((order, index) => ({ id: `item${index}new`, order }));
      expect(insertByOrder(items, newItems)).toEqual([...items, ...newItems].sort(compareByOrder));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a move between spaced neighbors changes one item', () => {
  const items = createItems([ORDER_GAP, 2 * ORDER_GAP, 3 * ORDER_GAP]);
  expect(moveItemToIndex(items, 'item2', 1)).toEqual([{ id: 'item2', order: 1.5 * ORDER_GAP }]);
});

test('a move gives the requested sequence even when order values are tied or adjacent', () => {
  const ordersArbitrary = fc.array(fc.integer({ min: 0, max: 5 }), { minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(ordersArbitrary, fc.nat(), fc.nat(), (orders, fromSeed, toSeed) => {
      const items = createItems(orders);
      const toIndex = toSeed % items.length;
      const expectedIds = items.map((item) => item.id);
      const [movedId] = expectedIds.splice(fromSeed % items.length, 1);
      expectedIds.splice(toIndex, 0, movedId);

      const changedItems = moveItemToIndex(items, movedId, toIndex);
      const result = items.map((item) => changedItems.find(({ id }) => id === item.id) ?? item);
      expect(result.sort(compareByOrder).map((item) => item.id)).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
