import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { stores } from '@/shared/database/schema/stores';
import { DAY_MS, HOUR_MS } from '@/shared/utils/dates';
import { RuleError } from '@/shared/utils/errors';
import { addProduct } from '@/tests/helpers/selling';

import { listPriceChanges, MAX_CHANGES_PER_PRODUCT } from '../repositories/priceChangeRepository';
import { getProduct } from '../repositories/productRepository';
import { changePrices, expirePrices, type PriceScope, removePriceOverride } from './changePrices';
import { startPriceExpiry } from './priceExpiry';

const EVENING = Date.parse('2027-03-31T20:00:00+03:00');
const MIDNIGHT = EVENING + 4 * HOUR_MS;

let device: ActiveDevice;
let productId: string;

beforeEach(async () => {
  device = await createOfflineDevice();
  jest.useFakeTimers({ now: EVENING });
  productId = addProduct(device, { price: 6_00 }).id;
});

afterEach(() => jest.useRealTimers());

function setPrice(newPrice: number, scope: PriceScope): void {
  changePrices(device, device.actor, [{ productId, newPrice }], scope);
}

function getPriceAt(instant: number): number {
  jest.setSystemTime(instant);
  expirePrices(device);
  return getProduct(device.database, productId).price;
}

test('a price change is stored with its author and both prices', () => {
  setPrice(7_50, 'store');
  expect(listPriceChanges(device.database, productId)).toMatchObject([
    { oldPrice: 6_00, newPrice: 7_50, memberId: device.actor.actorId },
  ]);
});

test('an unchanged price stores nothing', () => {
  setPrice(6_00, 'store');
  expect(listPriceChanges(device.database, productId)).toEqual([]);
});

test.each([0, -1, 1.5, 10_000_000_000])('price=%d refuses the whole batch', newPrice => {
  const changes = [
    { productId, newPrice: 7_50 },
    { productId: addProduct(device).id, newPrice },
  ];
  expect(() => changePrices(device, device.actor, changes, 'store')).toThrow(RuleError);
  expect(getPriceAt(EVENING)).toBe(6_00);
});

test.each([0, 4])('a price for today ends when the business day starts at hour %d', businessDayStartHour => {
  device.database.update(stores).set({ businessDayStartHour }).run();
  const dayEnd = MIDNIGHT + businessDayStartHour * HOUR_MS;
  setPrice(3_00, 'branch_today');
  expect([getPriceAt(dayEnd - 1), getPriceAt(dayEnd)]).toEqual([3_00, 6_00]);
});

test('an expired price falls back to the branch price', () => {
  setPrice(5_00, 'branch');
  setPrice(3_00, 'branch_today');
  expect(getPriceAt(MIDNIGHT)).toBe(5_00);
});

test('the same price for today can be set again on the next day', () => {
  setPrice(3_00, 'branch_today');
  jest.setSystemTime(EVENING + DAY_MS);
  setPrice(3_00, 'branch_today');
  expect(getPriceAt(EVENING + DAY_MS)).toBe(3_00);
});

test('a price for today applies again when a clock that was ahead is corrected', () => {
  setPrice(3_00, 'branch_today');
  expect([getPriceAt(MIDNIGHT), getPriceAt(EVENING)]).toEqual([6_00, 3_00]);
});

test('the timer expires a price with no other activity', () => {
  setPrice(3_00, 'branch_today');
  const stopExpiry = startPriceExpiry(device);
  jest.advanceTimersByTime(MIDNIGHT - EVENING);
  stopExpiry();
  expect(getProduct(device.database, productId).price).toBe(6_00);
});

test('a store price set at this branch ends its overrides', () => {
  setPrice(5_00, 'branch');
  setPrice(3_00, 'branch_today');
  setPrice(7_50, 'store');
  expect(getPriceAt(EVENING)).toBe(7_50);
});

test('removing an override restores the price that it overrode', () => {
  setPrice(5_00, 'branch');
  removePriceOverride(device, device.actor, productId, 'branch');
  expect(getPriceAt(EVENING)).toBe(6_00);
});

test('the device keeps only the newest changes of a product', () => {
  for (let price = 1; price <= MAX_CHANGES_PER_PRODUCT + 5; price++) setPrice(price, 'store');
  const changes = listPriceChanges(device.database, productId, 1000);
  expect(changes).toHaveLength(MAX_CHANGES_PER_PRODUCT);
  expect(changes.at(-1)?.newPrice).toBe(6);
});
