/** Prints seeded random carts in the input format of `npm run sign-carts`. Arguments: CART_COUNT SEED. */
import * as fc from 'fast-check';

import starterCatalog from '@/features/catalog/data/starterCatalog.json';
import { multiplyByRatio, sumBy } from '@/shared/utils/decimal';
import { encodeMoney, multiplyPrice } from '@/shared/utils/money';
import { encodeQuantity, QUANTITY_SCALE } from '@/shared/utils/quantity';

import { runScript } from './commandLine';

const EDGE_CASE_NAMES = [
  { nameAr: 'خس', nameEn: '' },
  { nameAr: '123', nameEn: '456' },
  { nameAr: 'تمر <سكري> & "خلاص"', nameEn: "Farmer's ]]> $& 🌴" },
  { nameAr: 'نعناع\u0000\r\nبلدي', nameEn: 'Mint\t\ud800' },
];
const CATALOG_NAMES = starterCatalog.products.map(({ nameAr, nameEn }) => ({ nameAr, nameEn }));

const discountPercent = fc.oneof({ arbitrary: fc.constant(0), weight: 3 }, fc.integer({ min: 1, max: 100 }));
const measure = fc.oneof(
  fc.record({ sellMode: fc.constant('weight'), quantity: fc.integer({ min: 1, max: 5000 }) }),
  fc.record({ sellMode: fc.constant('weight'), quantity: fc.integer({ min: 1, max: 999_999 }) }),
  fc.record({
    sellMode: fc.constant('unit'),
    quantity: fc.integer({ min: 1, max: 50 }).map(count => count * QUANTITY_SCALE),
  })
);
const names = fc.oneof(
  { arbitrary: fc.constantFrom(...CATALOG_NAMES), weight: 9 },
  fc.constantFrom(...EDGE_CASE_NAMES)
);
const line = fc
  .tuple(names, measure, fc.integer({ min: 0, max: 200_00 }), discountPercent)
  .map(([name, { sellMode, quantity }, price, percent]) => {
    const gross = multiplyPrice(price, quantity);
    const discount = multiplyByRatio(gross, percent, 100);
    return {
      total: gross - discount,
      json: {
        ...name,
        sellMode,
        price: encodeMoney(price),
        quantity: encodeQuantity(quantity),
        discount: encodeMoney(discount),
      },
    };
  });
const cart = fc
  .tuple(
    fc.oneof(
      fc.array(line, { minLength: 1, maxLength: 3 }),
      fc.array(line, { minLength: 1, maxLength: 30, size: 'max' })
    ),
    discountPercent
  )
  .map(([lines, percent]) => {
    const linesTotal = sumBy(lines, entry => entry.total);
    return { lines: lines.map(entry => entry.json), discount: encodeMoney(multiplyByRatio(linesTotal, percent, 100)) };
  });

const [numRuns, seed] = process.argv.slice(2).map(Number);
runScript(async () => console.log(JSON.stringify(await fc.sample(cart, { numRuns, seed }))));
