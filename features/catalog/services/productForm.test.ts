import { buildProductInput, type ProductInput, productSchema } from './productForm';

function parseInput(overrides: Partial<ProductInput>) {
  return productSchema.safeParse({ ...buildProductInput(undefined), nameAr: 'طماطم', price: '8.50', ...overrides });
}

test('numbers and codes are accepted in Arabic digits', () => {
  const { data } = parseInput({ price: '٨٫٥', reorderLevel: '٤', plu: '١٢٣', barcode: '٦٢٨ ١٠٠٧' });
  expect(data).toMatchObject({ price: 8_50, reorderLevel: 4000, plu: '123', barcode: '6281007' });
});

test('aliases are split on either comma, without blanks or repeats', () => {
  expect(parseInput({ aliases: 'بندورة، قوطة,, بندورة ' }).data?.aliases).toEqual(['بندورة', 'قوطة']);
});

test.each<[string, Partial<ProductInput>]>([
  ['common.validation.required', { nameAr: ' ' }],
  ['catalog.errors.price', { price: '0' }],
  ['catalog.errors.price', { price: '8.505' }],
  ['catalog.errors.plu', { plu: '123456' }],
  ['catalog.errors.barcode', { barcode: 'تمر' }],
  ['catalog.errors.wholeUnits', { sellMode: 'unit', reorderLevel: '1.5' }],
  ['catalog.errors.aliasCount', { aliases: [...Array(21).keys()].join() }],
  ['common.validation.tooLong', { aliases: 'a'.repeat(128) }],
])('invalid input %# is refused with %s', (message, input) => {
  expect(parseInput(input).error?.issues).toMatchObject([{ message }]);
});
