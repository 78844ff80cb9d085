import { createNodeServices } from '@/dev/standIns/createNodeServices';

import { generateSaleId } from './saleId';

function generateIdAt(instant: number): string {
  return generateSaleId(createNodeServices({ clock: { getTime: () => instant } }));
}

test('ids sort by the time of their creation', () => {
  const ids = Array.from({ length: 20 }, (_, index) => generateIdAt(Date.UTC(2027, 0, 1) + index));
  expect([...ids].sort()).toEqual(ids);
});

test('ids of the same instant differ', () => {
  expect(generateIdAt(0)).not.toBe(generateIdAt(0));
});
