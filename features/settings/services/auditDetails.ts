/** Turns the details of an audit entry into lines of text. A key that this version does not know is left out. */
import type { TFunction } from 'i18next';

import type { Schemas } from '@/shared/api/types';
import { translateKey } from '@/shared/locales/describeError';
import type { TranslationKey } from '@/shared/locales/resources';
import { decodeMoney, formatMoney } from '@/shared/utils/money';
import { isolateText } from '@/shared/utils/text';

type AuditEntry = Schemas['AuditEntryResponse'];

const FIELD_LABELS: Record<string, TranslationKey> = {
  name: 'settings.staff.name',
  role: 'settings.staff.role',
  branches: 'settings.menu.Branches',
  status: 'settings.status',
  is_active: 'settings.status',
  label: 'stores.device.label',
  legal_name_ar: 'stores.legalNameAr',
  legal_name_en: 'stores.legalNameEn',
  vat_number: 'stores.vatNumber',
  cr_number: 'stores.crNumber',
  building_number: 'stores.buildingNumber',
  street: 'stores.street',
  district: 'stores.district',
  city: 'stores.city',
  postal_code: 'stores.postalCode',
  business_day_start_hour: 'settings.store.dayStart',
  cashier_discount_limit_percent: 'settings.store.discountLimit',
  receipt_footer: 'settings.store.receiptFooter',
  label_layouts: 'settings.menu.LabelLayouts',
};

/** For each field with enumerated values, the section that translates them. */
const VALUE_SECTIONS: Record<string, string> = {
  role: 'common.roles',
  status: 'settings.staff.statuses',
  is_active: 'settings.branches.isActive',
};

/** "04:00" */
export function formatHour(hour: number | string): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function describeAuditDetails(
  t: TFunction,
  { action, details }: Pick<AuditEntry, 'action' | 'details'>
): string[] {
  const { amount, reason, old_value = '', new_value = '' } = details;
  if (action === 'clock_warning' || action === 'clock_confirmed') {
    return [
      t('settings.audit.deviceTime', { time: isolateText(new_value) }),
      t('settings.audit.referenceTime', { time: isolateText(old_value) }),
    ];
  }
  const lines = [
    describeChange(t, details),
    amount && t('common.amount', { amount: formatMoney(decodeMoney(amount)) }),
    reason && t('settings.audit.reason', { reason: isolateText(reason) }),
  ];
  return lines.filter((line): line is string => Boolean(line));
}

function describeChange(t: TFunction, { field = '', old_value, new_value }: AuditEntry['details']): string {
  const labelKey = FIELD_LABELS[field];
  const label = labelKey ? translateKey(t, labelKey) : '';
  if (!old_value && !new_value) return label;
  const newValue = formatValue(t, field, new_value);
  const change =
    old_value === undefined
      ? newValue
      : t('settings.audit.change', { oldValue: formatValue(t, field, old_value), newValue });
  return label ? `${label}: ${change}` : change;
}

function formatValue(t: TFunction, field: string, value: string | undefined): string {
  if (!value) return t(field === 'branches' ? 'settings.branches.all' : 'settings.audit.noValue');
  const section = VALUE_SECTIONS[field];
  if (section) return translateKey(t, `${section}.${value}` as TranslationKey);
  return isolateText(field === 'business_day_start_hour' ? formatHour(value) : value);
}
