/** Seller data that ZATCA validates. tests/vectors/sellerFields.json keeps these rules equal to the server's. */
import { z } from 'zod';

import { allowBlank, createDigitsField, createMessage, nameField } from '@/shared/utils/fields';
import { encodeUtf8 } from '@/shared/utils/text';

/** The QR code gives the seller name one length byte, which readers interpret alike up to 127. */
const MAX_LEGAL_NAME_BYTES = 127;
/** BR-KSA-F-13: eight consecutive or eight identical digits. */
const PLACEHOLDER_PATTERN = /01234567|12345678|23456789|76543210|87654321|98765432|(\d)\1{7}/;

const legalNameField = nameField.refine(
  name => encodeUtf8(name).length <= MAX_LEGAL_NAME_BYTES,
  createMessage('stores.validation.legalName')
);

const crNumberField = createDigitsField(/^\d{10}$/, 'stores.validation.crNumber').refine(
  crNumber => !PLACEHOLDER_PATTERN.test(crNumber),
  createMessage('stores.validation.crPlaceholder')
);

export const storeDetailsSchema = z.object({
  legal_name_ar: legalNameField,
  legal_name_en: legalNameField,
  vat_number: createDigitsField(/^3\d{13}3$/, 'stores.validation.vatNumber'),
  cr_number: allowBlank(crNumberField),
});

export const branchDetailsSchema = z.object({
  name: nameField,
  street: nameField,
  building_number: createDigitsField(/^\d{4}$/, 'stores.validation.buildingNumber'),
  district: nameField,
  city: nameField,
  postal_code: createDigitsField(/^\d{5}$/, 'stores.validation.postalCode'),
});

export const storeSetupSchema = z.object({
  owner_name: nameField,
  store: storeDetailsSchema,
  branch: branchDetailsSchema,
});

export type StoreSetupInput = z.input<typeof storeSetupSchema>;
