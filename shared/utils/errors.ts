import type { TranslationKey } from '../locales/resources';

/** A business rule refused an operation. The user sees `messageKey` translated; `message` is for logs. */
export class RuleError extends Error {
  constructor(
    readonly messageKey: TranslationKey,
    message: string,
    readonly values: Record<string, string | number> = {}
  ) {
    super(message);
    this.name = 'RuleError';
  }
}

/** Returns `value`, whose absence would be a defect. */
export function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === null || value === undefined) throw new Error(`Expected ${name} to exist`);
  return value;
}
