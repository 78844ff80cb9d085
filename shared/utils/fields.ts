/** Zod schemas for form fields. Each message is a translation key, which FormTextField translates. */
import { z } from 'zod';

import type { TranslationKey } from '../locales/resources';
import { normalizeDigits } from './decimal';
import { parseQuantity } from './quantity';
import { cleanText } from './text';

const MAX_SHORT_TEXT_LENGTH = 127;
const MAX_LONG_TEXT_LENGTH = 1000;

/** Type-checks the translation key of a validation message. */
export function createMessage(key: TranslationKey): { message: string } {
  return { message: key };
}

function createTextField(maxLength: number): z.ZodString {
  return z.string().overwrite(cleanText).max(maxLength, createMessage('common.validation.tooLong'));
}

/** Text of digits in any script, converted to ASCII and matched against `pattern`. */
export function createDigitsField(pattern: RegExp, key: TranslationKey): z.ZodString {
  return z
    .string()
    .overwrite(text => normalizeDigits(text).replace(/[\s\p{Cf}]/gu, ''))
    .regex(pattern, createMessage(key));
}

export function createNumberField(
  parseText: (text: string) => number | null,
  key: TranslationKey
): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseText)
    .pipe(z.number(createMessage(key)));
}

/** Makes `field` optional: blank text becomes null. */
export function allowBlank<Output>(field: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}

export const shortTextField = createTextField(MAX_SHORT_TEXT_LENGTH);
export const longTextField = createTextField(MAX_LONG_TEXT_LENGTH);
export const nameField = shortTextField.min(1, createMessage('common.validation.required'));
export const quantityField = createNumberField(parseQuantity, 'common.validation.quantity');
export const sixDigitField = createDigitsField(/^\d{6}$/, 'common.validation.sixDigits');
