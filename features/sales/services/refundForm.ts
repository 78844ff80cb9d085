import { z } from 'zod';

import { createMessage, shortTextField } from '@/shared/utils/fields';
import type { Thousandths } from '@/shared/utils/quantity';

import { translateBilingual } from './printout';
import type { RefundableSale } from './refundableSale';
import type { RefundRequest } from './refundSale';

export const REASON_CODES = ['quality', 'mistake', 'changedMind', 'other'] as const;
export const STOCK_OUTCOMES = ['restock', 'spoiled', 'damaged', 'expired'] as const;

export const refundFormSchema = z
  .object({
    reasonCode: z.enum(REASON_CODES),
    otherReason: shortTextField,
    stockOutcome: z.enum(STOCK_OUTCOMES),
    method: z.enum(['cash', 'card', 'original']),
  })
  .refine(values => values.reasonCode !== 'other' || values.otherReason !== '', {
    path: ['otherReason'],
    ...createMessage('common.validation.required'),
  });

export type RefundFormValues = z.output<typeof refundFormSchema>;

/** The first method is the default: the way that the customer paid. */
export function listRefundMethods(
  sale: RefundableSale,
  isVoid: boolean
): [RefundFormValues['method'], ...RefundFormValues['method'][]] {
  const paidMethods = new Set(sale.payments.map(payment => payment.method));
  if (paidMethods.size > 1) return isVoid ? ['original', 'cash', 'card'] : ['cash', 'card'];
  return paidMethods.has('card') ? ['card', 'cash'] : ['cash', 'card'];
}

/** `quantities` is null for a void. */
export function buildRefundRequest(
  ids: Pick<RefundRequest, 'creditNoteId' | 'saleId'>,
  quantities: Thousandths[] | null,
  { reasonCode, otherReason, stockOutcome, method }: RefundFormValues
): RefundRequest {
  const { ar, en } = translateBilingual(`sales.refund.reasons.${reasonCode}`);
  const details = {
    ...ids,
    reason: reasonCode === 'other' ? otherReason : `${ar} | ${en}`,
    wasteReason: stockOutcome === 'restock' ? null : stockOutcome,
  };
  if (quantities === null) return { ...details, isVoid: true, method };
  if (method === 'original') throw new RangeError('method=original applies only to a void');
  return { ...details, isVoid: false, method, quantities };
}
