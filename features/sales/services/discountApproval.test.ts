import { type ActiveDevice, addOfflineMember, createOfflineDevice } from '@/dev/standIns/offlineDevice';
import type { Actor } from '@/shared/database/outbox';
import { stores } from '@/shared/database/schema/stores';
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
import { applyApprovedEdit, authorizeDiscounts, DiscountApprovalError } from './discountApproval';

/** Its store limits cashiers to 10%. */
let device: ActiveDevice;
let manager: Actor;

const getCart = () => findActiveCart(device.database)!;
const addLine = (price: number) => addToCart(device, addProduct(device, { price }), 1000).lines.at(-1)!.id;
const getApprover = () => authorizeDiscounts(device.database, getCart(), device.actor.actorId).approvedBy;
const applyDiscount = (actor: Actor, discount: number) =>
  applyApprovedEdit(device, actor, () => setCartDiscount(device, discount));

beforeEach(async () => {
  device = await createOfflineDevice({ role: 'cashier' });
  manager = await addOfflineMember(device, 'manager');
});

test('a discount at the limit needs no approval', () => {
  addLine(50_00);
  applyDiscount(device.actor, 5_00);
  expect(getApprover()).toBeNull();
});

test('a discount one halala above the limit is rolled back', () => {
  addLine(50_00);
  expect(() => applyDiscount(device.actor, 5_01)).toThrow(DiscountApprovalError);
  expect(getCart().discount).toBe(0);
});

test('line and cart discounts count together', () => {
  setLineDiscount(device, addLine(50_00), 3_00);
  expect(() => applyDiscount(device.actor, 3_00)).toThrow(DiscountApprovalError);
});

test('the limit percentage on every line is allowed although each line rounds up', () => {
  setLineDiscount(device, addLine(10_65), 1_07);
  setLineDiscount(device, addLine(10_65), 1_07);
  expect(getApprover()).toBeNull();
});

test('a cashier cannot be the approver', () => {
  addLine(50_00);
  expect(() => applyDiscount({ ...device.actor, approvedBy: device.actor.actorId }, 20_00)).toThrow(
    DiscountApprovalError
  );
});

test("a manager's own discount stays approved when a cashier takes the payment", () => {
  addLine(50_00);
  applyDiscount(manager, 20_00);
  expect(getApprover()).toBe(manager.actorId);
});

test('removing the other lines takes a line discount over the limit', () => {
  const otherLineId = addLine(95_00);
  setLineDiscount(device, addLine(5_00), 5_00);
  removeCartLine(device, otherLineId);
  expect(getApprover).toThrow(DiscountApprovalError);
});

test('a sale with an unapproved discount is refused', () => {
  addLine(50_00);
  setCartDiscount(device, 20_00);
  expect(() => payCartInCash(device)).toThrow(DiscountApprovalError);
});

test('selling by amount needs no approval under a limit of 0%', () => {
  device.database.update(stores).set({ cashierDiscountLimitPercent: 0 }).run();
  addLineQuantity(device, addProduct(device, { price: 35_00 }), convertAmountToWeight(35_00, 10_00));
  expect(getApprover()).toBeNull();
});

test('rounding 29.47 down is within the limit', () => {
  addLine(29_47);
  setRoundDown(device, true);
  expect(getApprover()).toBeNull();
});

test('rounding 1.90 down is above the limit', () => {
  addLine(1_90);
  setRoundDown(device, true);
  expect(getApprover).toThrow(DiscountApprovalError);
});

describe('after an approval', () => {
  let lineId: string;

  beforeEach(() => {
    lineId = addLine(30_00);
    addLine(20_50);
    applyDiscount({ ...device.actor, approvedBy: manager.actorId }, 20_00);
  });

  test.each([
    ['adding an item', () => addLine(5_00)],
    ['rounding down', () => setRoundDown(device, true)],
  ])('%s keeps it', (_name, editCart) => {
    editCart();
    expect(getApprover()).toBe(manager.actorId);
  });

  test.each([
    ['raising the cart discount', () => setCartDiscount(device, 21_00)],
    ['adding a line discount', () => setLineDiscount(device, lineId, 1_00)],
    ['changing a quantity', () => setLineQuantity(device, lineId, { quantity: 1 })],
    ['removing a line', () => removeCartLine(device, lineId)],
  ])('%s cancels it', (_name, editCart) => {
    editCart();
    expect(getApprover).toThrow(DiscountApprovalError);
  });
});
