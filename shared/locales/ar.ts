import auth from './ar/auth.json';
import catalog from './ar/catalog.json';
import checkout from './ar/checkout.json';
import common from './ar/common.json';
import inventory from './ar/inventory.json';
import onboarding from './ar/onboarding.json';
import productImport from './ar/productImport.json';
import purchasing from './ar/purchasing.json';
import reports from './ar/reports.json';
import sales from './ar/sales.json';
import scanning from './ar/scanning.json';
import settings from './ar/settings.json';
import shifts from './ar/shifts.json';
import stores from './ar/stores.json';
import sync from './ar/sync.json';

export const ar = {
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
