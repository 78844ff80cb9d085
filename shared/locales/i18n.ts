// Hermes lacks Intl.PluralRules, which the six Arabic plural forms need.
import 'intl-pluralrules';

import { createInstance, type i18n as Translator } from 'i18next';

import { type Language, resources } from './resources';

export function createTranslator(language: Language): Translator {
  const translator = createInstance();
  // React Native renders strings as text, so interpolated values need no HTML escaping.
  void translator.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } });
  return translator;
}
