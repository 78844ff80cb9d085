import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { changePrices } from '@/features/catalog/services/changePrices';
import { DAY_MS, HOUR_MS, parseDate } from '@/shared/utils/dates';
import { buyProduct } from '@/tests/helpers/purchasing';
import { addProduct } from '@/tests/helpers/selling';

import { computeEqualMarginPrice, computeMarginPercent, isBelowCost } from './margins';
import { buildPriceList, filterPriceList, getInitialFilter } from './priceList';

const DAY_START = parseDate('2027-01-08');
const YESTERDAY = { originalReceivedAt: DAY_START - DAY_MS };
const DAWN = { originalReceivedAt: DAY_START + 5 * HOUR_MS };
const NOON = { originalReceivedAt: DAY_START + 12 * HOUR_MS };

let device: ActiveDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

function listItems() {
  return buildPriceList(device.database, DAY_START);
}

test.each([
  [8_50, 5_90, 20],
  [5_00, 3_10, 29],
  [3_50, 2_00, 34],
])('price=%i at cost=%i has a margin of %i percent of the price without VAT', (price, cost, expected) => {
  expect(computeMarginPercent(price, cost)).toBe(expected);
});

test.each([
  [4_25, 3_90, true],
  [2_29, 2_00, true],
  [2_30, 2_00, false],
])('price=%i at cost=%i is below cost: %s', (price, cost, expected) => {
  expect(isBelowCost(price, cost)).toBe(expected);
});

test('the equal margin price rounds up to 0.05', () => {
  expect(computeEqualMarginPrice({ price: 4_25, cost: 2_77 }, 3_90)).toBe(6_00);
});

test("the suggestion keeps the margin from before today's first delivery", () => {
  const product = addProduct(device, { price: 4_60 });
  buyProduct(device, product, { price: 2_00 }, YESTERDAY);
  buyProduct(device, product, { price: 3_00 }, DAWN);
  changePrices(device, device.actor, [{ productId: product.id, newPrice: 5_00 }], 'store');
  buyProduct(device, product, { price: 4_00 }, NOON);
  expect(listItems()[0]).toMatchObject({ cost: 3_00, suggestion: { price: 6_90, marginPercent: 50 } });
});

test('a first purchase has no suggestion', () => {
  buyProduct(device, addProduct(device), {}, DAWN);
  expect(listItems()[0]?.suggestion).toBeUndefined();
});

test('a previous loss is not suggested again', () => {
  const product = addProduct(device, { price: 2_00 });
  [YESTERDAY, DAWN].forEach(details => buyProduct(device, product, { price: 2_00 }, details));
  expect(listItems()[0]?.suggestion).toBeUndefined();
});

test('a price for today only is not the previous price', () => {
  const product = addProduct(device, { price: 4_60 });
  buyProduct(device, product, { price: 2_00 }, YESTERDAY);
  changePrices(device, device.actor, [{ productId: product.id, newPrice: 2_50 }], 'branch_today');
  buyProduct(device, product, { price: 4_00 }, NOON);
  expect(listItems()[0]?.suggestion?.marginPercent).toBe(50);
});

test("Bought today excludes yesterday's purchases", () => {
  const product = addProduct(device);
  buyProduct(device, addProduct(device), {}, YESTERDAY);
  buyProduct(device, product, {}, DAWN);
  expect(filterPriceList(listItems(), 'boughtToday')).toMatchObject([{ product: { id: product.id } }]);
});

test('Low margin lists margins under 15 percent, and no product without a cost', () => {
  addProduct(device, { price: 1 });
  [2_65, 2_75].forEach(price => buyProduct(device, addProduct(device, { price }), { price: 2_00 }));
  expect(filterPriceList(listItems(), 'lowMargin')).toMatchObject([{ product: { price: 2_65 } }]);
});

test("the day's second purchase opens on its own items", () => {
  const product = addProduct(device);
  buyProduct(device, addProduct(device), {}, DAWN);
  buyProduct(device, product, {}, NOON);
  expect(getInitialFilter(listItems(), [product.id])).toBe('purchase');
});
