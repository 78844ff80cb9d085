import { RuleError } from '../utils/errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function checkFileSize(byteCount: number, maxBytes: number): void {
  if (byteCount <= maxBytes) return;
  throw new RuleError('common.errors.fileTooLarge', `byteCount=${byteCount} exceeds maxBytes=${maxBytes}`, {
    megabytes: Math.round(maxBytes / BYTES_PER_MEGABYTE),
  });
}
