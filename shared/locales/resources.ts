import type { ParseKeys } from 'i18next';

import { ar } from './ar';
import { en } from './en';

export const resources = { ar: { translation: ar }, en: { translation: en } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
    enableSelector: false;
  }
}

export type Language = keyof typeof resources;
export type TranslationKey = ParseKeys;
