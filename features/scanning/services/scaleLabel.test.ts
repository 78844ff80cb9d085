import { getLayout, type LabelLayout, parseScaleLabel, replaceLayout } from './scaleLabel';

const PRICE_LAYOUT: LabelLayout = { prefix: '21', value_type: 'price', plu_length: 4, value_length: 6 };

test.each([
  [4, 6, '0123', 901063],
  [4, 5, '0123', 1063],
  [5, 4, '01239', 1063],
])('plu_length=%i and value_length=%i read PLU %s and value %i', (plu_length, value_length, plu, value) => {
  expect(parseScaleLabel('2101239010630', [{ ...PRICE_LAYOUT, plu_length, value_length }])).toMatchObject({
    plu,
    value,
  });
});

test('a layout applies only to its own prefix', () => {
  expect(parseScaleLabel('2900123012504', [PRICE_LAYOUT])).toMatchObject({
    layout: { value_type: 'weight' },
    plu: '00123',
    value: 1250,
  });
});

test.each(['200012301250', '20001230125044', '3000123012504', '20001230125O4'])('%s is not a label', code => {
  expect(parseScaleLabel(code, [])).toBeUndefined();
});

test('a longer PLU shortens a value that would overlap it', () => {
  expect(replaceLayout([PRICE_LAYOUT], { ...PRICE_LAYOUT, plu_length: 5 })).toMatchObject([
    { plu_length: 5, value_length: 5 },
  ]);
});

test('a prefix set back to the default is not stored', () => {
  expect(replaceLayout([PRICE_LAYOUT], getLayout([], '21'))).toEqual([]);
});
