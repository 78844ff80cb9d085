import auth from './en/auth.json';
import catalog from './en/catalog.json';
import checkout from './en/checkout.json';
import common from './en/common.json';
import inventory from './en/inventory.json';
import onboarding from './en/onboarding.json';
import productImport from './en/productImport.json';
import purchasing from './en/purchasing.json';
import reports from './en/reports.json';
import sales from './en/sales.json';
import scanning from './en/scanning.json';
import settings from './en/settings.json';
import shifts from './en/shifts.json';
import stores from './en/stores.json';
import sync from './en/sync.json';

export const en = {
  common,
  auth,
  stores,
  catalog,
  productImport,
  inventory,
  purchasing,
  shifts,
  sales,
  scanning,
  checkout,
  onboarding,
  reports,
  settings,
  sync,
};
