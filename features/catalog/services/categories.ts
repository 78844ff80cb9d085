import { z } from 'zod';

import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import type { BilingualName } from '@/shared/locales/names';
import { requireValue, RuleError } from '@/shared/utils/errors';
import { nameField, shortTextField } from '@/shared/utils/fields';

import { type Category, findCategory, listCategories, upsertCategories } from '../repositories/categoryRepository';
import { encodeCategory } from './catalogEncoding';
import { getEditTime } from './editTime';
import { moveItem } from './ordering';
import { normalizeSearchText } from './searchIndex';

export const categorySchema = z.object({ nameAr: nameField, nameEn: shortTextField });

export function findCategoryByName(database: Database, nameAr: string): Category | undefined {
  const normalizedName = normalizeSearchText(nameAr);
  return listCategories(database).find(category => normalizeSearchText(category.nameAr) === normalizedName);
}

export function createCategory(context: ServiceContext, actor: Actor, { nameAr, nameEn }: BilingualName): Category {
  const id = context.platform.crypto.generateId();
  checkNameIsUnique(context.database, id, nameAr);
  const sortOrder = (listCategories(context.database).at(-1)?.sortOrder ?? -1) + 1;
  const updatedAt = getEditTime(context);
  return writeCategory(context, actor, { id, nameAr, nameEn, sortOrder, isDeleted: false, updatedAt });
}

export function renameCategory(
  context: ServiceContext,
  actor: Actor,
  categoryId: string,
  names: BilingualName
): Category {
  checkNameIsUnique(context.database, categoryId, names.nameAr);
  return updateCategory(context, actor, categoryId, names);
}

/** Its products are not edited: a product whose category is deleted counts as having none. */
export function deleteCategory(context: ServiceContext, actor: Actor, categoryId: string): void {
  updateCategory(context, actor, categoryId, { isDeleted: true });
}

export function moveCategory(context: ServiceContext, actor: Actor, fromIndex: number, toIndex: number): void {
  runTransaction(context.database, () => {
    moveItem(listCategories(context.database), fromIndex, toIndex).forEach((category, sortOrder) => {
      if (category.sortOrder !== sortOrder) updateCategory(context, actor, category.id, { sortOrder });
    });
  });
}

function checkNameIsUnique(database: Database, categoryId: string, nameAr: string): void {
  const other = findCategoryByName(database, nameAr);
  if (other && other.id !== categoryId)
    throw new RuleError('catalog.errors.duplicateCategory', `nameAr=${nameAr} is in use by category ${other.id}`);
}

function updateCategory(
  context: ServiceContext,
  actor: Actor,
  categoryId: string,
  changes: Partial<Category>
): Category {
  const previous = requireValue(findCategory(context.database, categoryId), `category ${categoryId}`);
  return writeCategory(context, actor, {
    ...previous,
    ...changes,
    updatedAt: getEditTime(context, previous.updatedAt),
  });
}

function writeCategory(context: ServiceContext, actor: Actor, category: Category): Category {
  runTransaction(context.database, () => {
    upsertCategories(context.database, [category]);
    appendRecord(context, actor, 'category', encodeCategory(category));
  });
  return category;
}
