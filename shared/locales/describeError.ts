import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '../api/errors';
import { RuleError } from '../utils/errors';
import { en } from './en';
import type { TranslationKey } from './resources';

/** Returns what a user should read about `error`. A server code is looked up under each feature's `serverErrors`. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof RuleError) return translateKey(t, error.messageKey, error.values);
  if (error instanceof NetworkError) return t(`common.errors.${error.reason}`);
  if (error instanceof ApiError) {
    const values = { minutes: Math.max(1, Math.ceil(error.retryAfterSeconds / 60)), detail: error.message };
    return translateKey(t, findServerErrorKey(error.code), values);
  }
  return t('common.errors.unexpected');
}

/** Translates a key that is only known at run time, so its interpolation values cannot be type-checked. */
export function translateKey(t: TFunction, key: TranslationKey, values: Record<string, unknown> = {}): string {
  return (t as (key: string, values: object) => string)(key, values);
}

function findServerErrorKey(code: string): TranslationKey {
  const sections: [string, object][] = Object.entries(en);
  const section = sections.find(
    ([, texts]) => 'serverErrors' in texts && Object.hasOwn(texts.serverErrors as object, code)
  );
  return section ? (`${section[0]}.serverErrors.${code}` as TranslationKey) : 'common.serverErrors.server_error';
}
