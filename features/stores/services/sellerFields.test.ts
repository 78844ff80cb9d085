import vectors from '@/tests/vectors/sellerFields.json';

import { branchDetailsSchema, storeDetailsSchema } from './sellerFields';

const fields = { ...storeDetailsSchema.shape, ...branchDetailsSchema.shape };

test.each(vectors)('$field "$value" is valid: $isValid', ({ field, value, isValid }) => {
  expect(fields[field as keyof typeof fields].safeParse(value).success).toBe(isValid);
});

test('Arabic-Indic digits are converted to ASCII', () => {
  expect(fields.postal_code.parse('١٢٦١١')).toBe('12611');
});
