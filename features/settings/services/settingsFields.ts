import { z } from 'zod';

import { branchDetailsSchema, storeDetailsSchema } from '@/features/stores/services/sellerFields';
import { ROLES_BY_RANK } from '@/shared/session/roles';
import { createDigitsField, createMessage, longTextField, nameField } from '@/shared/utils/fields';

export const MAX_DAY_START_HOUR = 12;

export const storeFormSchema = z.object({ store: storeDetailsSchema });
export const branchFormSchema = z.object({ branch: branchDetailsSchema });
export const deviceFormSchema = z.object({ label: nameField });

export const storeSettingsSchema = z.object({
  business_day_start_hour: z.number(),
  cashier_discount_limit_percent: createDigitsField(/^(\d{1,2}|100)$/, 'settings.store.percentError').transform(Number),
  receipt_footer: longTextField,
});

export const memberFormSchema = z
  .object({ name: nameField, contact: nameField, role: z.enum(ROLES_BY_RANK), branch_ids: z.array(z.string()) })
  .refine(({ role, branch_ids }) => role === 'owner' || branch_ids.length > 0, {
    path: ['branch_ids'],
    ...createMessage('settings.staff.branchRequired'),
  });

export type MemberFormValues = z.infer<typeof memberFormSchema>;
