import { createTranslator } from '@/shared/locales/i18n';
import type { Language } from '@/shared/locales/resources';

import { describeAuditDetails } from './auditDetails';

const removeIsolates = (line: string) => line.replace(/\p{Cf}/gu, '');

test.each<[Language, Record<string, string>, string[]]>([
  ['en', { old_value: '6.00', new_value: '7.50' }, ['From 6.00 to 7.50']],
  ['en', { field: 'role', old_value: 'cashier', new_value: 'manager' }, ['Role: From Cashier to Manager']],
  ['ar', { field: 'role', old_value: 'cashier', new_value: 'owner' }, ['الصلاحية: من كاشير إلى مالك']],
  ['en', { field: 'role', new_value: 'cashier' }, ['Role: Cashier']],
  ['en', { field: 'is_active', old_value: 'true', new_value: 'false' }, ['Status: From Active to Deactivated']],
  ['en', { field: 'branches', old_value: 'Olaya', new_value: '' }, ['Branches: From Olaya to All branches']],
  ['en', { field: 'label_layouts', old_value: '', new_value: '' }, ['Scale labels']],
  ['en', { amount: '1250.00', reason: 'Bruised' }, ['SAR 1,250.00', 'Reason: Bruised']],
  ['en', { unknown_key: 'value' }, []],
])('in %s, %j reads %j', (language, details, expectedLines) => {
  const lines = describeAuditDetails(createTranslator(language).t, { action: 'store_changed', details });
  expect(lines.map(removeIsolates)).toEqual(expectedLines);
});
