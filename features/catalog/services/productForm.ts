import { z } from 'zod';

import type { ServiceContext } from '@/shared/context/ServiceContext';
import { runTransaction } from '@/shared/database/database';
import type { Actor } from '@/shared/database/outbox';
import {
  allowBlank,
  createDigitsField,
  createMessage,
  createNumberField,
  nameField,
  quantityField,
  shortTextField,
} from '@/shared/utils/fields';
import { encodeMoney } from '@/shared/utils/money';
import { formatQuantity, QUANTITY_SCALE } from '@/shared/utils/quantity';
import { cleanText } from '@/shared/utils/text';

import type { Product } from '../repositories/productRepository';
import { changePrices, parsePrice, type PriceScope } from './changePrices';
import { updateProduct } from './saveProduct';

export const SELL_MODES = ['weight', 'unit'] as const;
const MAX_ALIAS_COUNT = 20;

const aliasesField = z
  .string()
  .transform(text => [...new Set(text.split(/[,،\n]/).map(cleanText))].filter(Boolean))
  .refine(aliases => aliases.length <= MAX_ALIAS_COUNT, { ...createMessage('catalog.errors.aliasCount'), abort: true })
  .refine(
    aliases => aliases.every(alias => nameField.safeParse(alias).success),
    createMessage('common.validation.tooLong')
  );

const fieldsSchema = z.object({
  nameAr: nameField,
  nameEn: shortTextField,
  aliases: aliasesField,
  imageKey: z.string().nullable(),
  sellMode: z.enum(SELL_MODES),
  price: createNumberField(parsePrice, 'catalog.errors.price'),
  categoryId: z.string().nullable(),
  isQuickKey: z.boolean(),
  barcode: allowBlank(createDigitsField(/^[!-~]{1,48}$/, 'catalog.errors.barcode')),
  plu: allowBlank(createDigitsField(/^\d{1,5}$/, 'catalog.errors.plu')),
  reorderLevel: allowBlank(quantityField).transform(level => level ?? 0),
  supplierId: z.string().nullable(),
});

export const productSchema = fieldsSchema.refine(
  ({ sellMode, reorderLevel }) => sellMode === 'weight' || reorderLevel % QUANTITY_SCALE === 0,
  { ...createMessage('catalog.errors.wholeUnits'), path: ['reorderLevel'] }
);

export type ProductInput = z.input<typeof productSchema>;
export type ProductFields = z.output<typeof productSchema>;

export interface ProductEdit {
  productId: string;
  fields: ProductFields;
  /** Other fields are not written, since a pull may have changed them while the form was open. */
  editedNames: string[];
  priceScope: PriceScope;
}

const EMPTY_INPUT: ProductInput = {
  nameAr: '',
  nameEn: '',
  aliases: '',
  imageKey: null,
  sellMode: 'weight',
  price: '',
  categoryId: null,
  isQuickKey: true,
  barcode: '',
  plu: '',
  reorderLevel: '',
  supplierId: null,
};

export function buildProductInput(product: Product | undefined): ProductInput {
  if (!product) return EMPTY_INPUT;
  const { id, sortOrder, isArchived, updatedAt, ...fields } = product;
  return {
    ...fields,
    aliases: product.aliases.join('، '),
    price: encodeMoney(product.price),
    barcode: product.barcode ?? '',
    plu: product.plu ?? '',
    reorderLevel: product.reorderLevel === 0 ? '' : formatQuantity(product.reorderLevel, product.sellMode),
  };
}

export function saveProductEdit(context: ServiceContext, actor: Actor, edit: ProductEdit): void {
  const { productId, fields, editedNames, priceScope } = edit;
  const editedEntries = Object.entries(fields).filter(([name]) => editedNames.includes(name));
  const { price, ...changes }: Partial<ProductFields> = Object.fromEntries(editedEntries);
  runTransaction(context.database, () => {
    if (Object.keys(changes).length > 0) updateProduct(context, actor, productId, changes);
    if (price !== undefined) changePrices(context, actor, [{ productId, newPrice: price }], priceScope);
  });
}
