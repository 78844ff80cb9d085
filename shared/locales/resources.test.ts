import { ar } from './ar';
import { en } from './en';

const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function listKeys(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value as object, `${prefix}${key}.`)
  );
}

test('Arabic has every English key, with all six plural forms', () => {
  const expectedKeys = listKeys(en)
    .filter(key => !key.endsWith('_one'))
    .flatMap(key => (key.endsWith('_other') ? ARABIC_PLURAL_FORMS.map(form => key.replace(/other$/, form)) : key));
  expect(listKeys(ar).sort()).toEqual(expectedKeys.sort());
});
