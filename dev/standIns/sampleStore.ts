import type { Schemas } from '@/shared/api/types';

export const SAMPLE_SETUP = {
  owner_name: 'Abdullah',
  store: {
    legal_name_ar: 'مؤسسة الحصاد للخضار',
    legal_name_en: 'Al Hasad Produce Est.',
    vat_number: '399999999900003',
    cr_number: '1010010000',
  },
  branch: {
    name: 'Olaya',
    street: 'شارع العليا العام',
    building_number: '2322',
    district: 'العليا',
    city: 'الرياض',
    postal_code: '12611',
  },
} satisfies Schemas['StoreSetupRequest'];

/** The PIN of every member that a test helper adds. */
export const TEST_PIN = '2580';
