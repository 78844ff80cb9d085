import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/shared/api/types';

/** One row: this install, once it is registered. */
export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  branchId: text().notNull(),
  label: text().notNull(),
  invoicePrefix: text().notNull(),
  egsStatus: text().$type<Schemas['EgsStatus']>().notNull(),
  certificateExpiresAt: integer(),
  retiredAt: integer(),
});

/** One row. */
export const stores = sqliteTable('stores', {
  id: text().primaryKey(),
  legalNameAr: text().notNull(),
  legalNameEn: text().notNull(),
  vatNumber: text().notNull(),
  crNumber: text(),
  businessDayStartHour: integer().notNull(),
  cashierDiscountLimitPercent: integer().notNull(),
  labelLayouts: text({ mode: 'json' }).$type<Schemas['LabelLayout'][]>().notNull(),
  receiptFooter: text().notNull(),
});

export const branches = sqliteTable('branches', {
  id: text().primaryKey(),
  name: text().notNull(),
  street: text().notNull(),
  buildingNumber: text().notNull(),
  district: text().notNull(),
  city: text().notNull(),
  postalCode: text().notNull(),
  isActive: integer({ mode: 'boolean' }).notNull(),
});

export const members = sqliteTable('members', {
  id: text().primaryKey(),
  name: text().notNull(),
  role: text().$type<Schemas['Role']>().notNull(),
  branchIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  status: text().$type<Schemas['MemberStatus']>().notNull(),
});
