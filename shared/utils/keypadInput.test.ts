import { applyKey, type KeypadKey, WEIGHT_FORMAT } from './keypadInput';

test.each([
  ['.5', '0.5'],
  ['007', '7'],
  ['1.2.5', '1.25'],
  ['1.2509', '1.250'],
  ['1000', '100'],
])('the keys %s enter the weight %s', (keys, expected) => {
  expect([...keys].reduce((text, key) => applyKey(text, key as KeypadKey, WEIGHT_FORMAT), '')).toBe(expected);
});
