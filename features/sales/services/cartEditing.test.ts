import { type ActiveDevice, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { createServiceContext } from '@/shared/context/ServiceContext';
import { addProduct, payCartInCash } from '@/tests/helpers/selling';

import { findActiveCart } from '../repositories/cartRepository';
import {
  addLineQuantity,
  addToCart,
  removeCartLine,
  setCartDiscount,
  setLineDiscount,
  setLineQuantity,
  setRoundDown,
} from './cartEditing';
import { convertAmountToWeight } from './cartLines';
import { computeCartTotals } from './cartTotals';

let device: ActiveDevice;

const getCart = () => findActiveCart(device.database)!;
const getTotal = () => computeCartTotals(getCart()).total;
const addLine = (price: number, quantity = 1000) =>
  addToCart(device, addProduct(device, { price }), quantity).lines.at(-1)!.id;
const addLineByAmount = (price: number, amount: number) =>
  addLineQuantity(device, addProduct(device, { price }), convertAmountToWeight(price, amount)).lines.at(-1)!.id;

beforeEach(async () => {
  device = await createOfflineDevice();
});

describe('adding', () => {
  test('units of one product share a line', () => {
    const product = addProduct(device, { sellMode: 'unit' });
    addToCart(device, product, 1000);
    expect(addToCart(device, product, 1000).lines).toMatchObject([{ quantity: 2000 }]);
  });

  test('each weighing has its own line', () => {
    const product = addProduct(device);
    addToCart(device, product, 500);
    expect(addToCart(device, product, 750).lines).toMatchObject([{ quantity: 500 }, { quantity: 750 }]);
  });

  test.each([
    ['weight', 0],
    ['weight', 1_000_000],
    ['unit', 1500],
  ] as const)('%s quantity %i is refused and leaves the cart unchanged', (sellMode, quantity) => {
    addLine(8_50);
    const expectedCart = getCart();
    expect(() => addToCart(device, addProduct(device, { sellMode }), quantity)).toThrow(/quantity=|unitCount=/);
    expect(getCart()).toEqual(expectedCart);
  });

  test('the 301st line is refused', () => {
    const product = addProduct(device);
    for (let index = 0; index < 300; index++) addToCart(device, product, 100);
    expect(() => addToCart(device, product, 100)).toThrow('301 lines');
  });

  test('a cart of three lines is intact after a restart', async () => {
    [8_50, 5_00, 4_25].forEach(price => addLine(price));
    const restarted = await createServiceContext(device.platform);
    expect(findActiveCart(restarted.database)?.lines.map(line => line.unitPrice)).toEqual([8_50, 5_00, 4_25]);
  });
});

describe('selling by amount', () => {
  test('10.00 worth at 35.00 per kg sells 0.286 kg for 10.00', () => {
    addLineByAmount(35_00, 10_00);
    expect(payCartInCash(device).sale).toMatchObject({ total: 10_00, lines: [{ quantity: 286, discount: 1 }] });
  });

  test('a new weight drops the rounding', () => {
    setLineQuantity(device, addLineByAmount(35_00, 10_00), { quantity: 1000 });
    expect(getTotal()).toBe(35_00);
  });

  test('saving the same weight keeps the amount', () => {
    setLineQuantity(device, addLineByAmount(35_00, 10_00), { quantity: 286 });
    expect(getTotal()).toBe(10_00);
  });

  test('a line discount is subtracted from the amount', () => {
    setLineDiscount(device, addLineByAmount(35_00, 10_00), 1_00);
    expect(getTotal()).toBe(9_00);
  });
});

describe('discounts', () => {
  test('0.500 kg with a line discount of 0.25 sells for 4.00 and stays 0.500 kg', () => {
    setLineDiscount(device, addLine(8_50, 500), 25);
    expect(payCartInCash(device).sale).toMatchObject({ total: 4_00, lines: [{ quantity: 500 }] });
  });

  test('a cart discount above the total is refused', () => {
    addLine(8_50);
    expect(() => setCartDiscount(device, 8_51)).toThrow('out of range');
  });

  test('a line discount above the line total is refused', () => {
    expect(() => setLineDiscount(device, addLine(8_50), 8_51)).toThrow('out of range');
  });

  test('a smaller quantity prorates the line discount', () => {
    const lineId = addLine(10_00, 4000);
    setLineDiscount(device, lineId, 4_00);
    setLineQuantity(device, lineId, { quantity: 250 });
    expect(getCart().lines).toMatchObject([{ discount: 25 }]);
  });

  test('removing a line prorates a cart discount that exceeds the remaining total', () => {
    const lineId = addLine(95_00);
    addLine(5_00);
    setCartDiscount(device, 10_00);
    removeCartLine(device, lineId);
    expect(getTotal()).toBe(4_50);
  });

  test('removing the last line does not pass the discount to the next cart', () => {
    const lineId = addLine(10_00);
    setCartDiscount(device, 1_00);
    removeCartLine(device, lineId);
    addLine(10_00);
    expect(getTotal()).toBe(10_00);
  });
});

describe('rounding down', () => {
  test.each([
    [29_47, 29_00],
    [29_00, 29_00],
    [75, 75],
  ])('%i halalas become %i', (price, expectedTotal) => {
    addLine(price);
    setRoundDown(device, true);
    expect(getTotal()).toBe(expectedTotal);
  });

  test('undoing it keeps the cart discount', () => {
    addLine(29_47);
    setCartDiscount(device, 2_00);
    setRoundDown(device, true);
    setRoundDown(device, false);
    expect(getTotal()).toBe(27_47);
  });

  test('adding an item resets it', () => {
    addLine(29_47);
    setRoundDown(device, true);
    addLine(1_00);
    expect(getTotal()).toBe(30_47);
  });
});

describe('undoing a removal', () => {
  test('restores the line and the full cart discount', () => {
    const lineId = addLine(30_00);
    addLine(20_00);
    const expectedCart = setCartDiscount(device, 5_00);
    removeCartLine(device, lineId)();
    expect(getCart()).toEqual(expectedCart);
  });

  test('is refused once the cart is sold', () => {
    addLine(30_00);
    const undoRemoval = removeCartLine(device, addLine(20_00));
    payCartInCash(device);
    expect(undoRemoval).toThrow('The cart changed');
  });
});
