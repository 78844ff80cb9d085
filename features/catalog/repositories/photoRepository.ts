import { and, eq, isNull, lt, notExists, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { productPhotos, products } from '@/shared/database/schema/catalog';
import type { Instant } from '@/shared/utils/dates';

export const PHOTO_KEY_PREFIX = 'photo:';

const IS_PRODUCT_PHOTO = eq(productPhotos.imageKey, products.imageKey);

export function findPhotoUri(database: Database, imageKey: string | null | undefined): string | undefined {
  if (!imageKey?.startsWith(PHOTO_KEY_PREFIX)) return undefined;
  const photo = database.select().from(productPhotos).where(eq(productPhotos.imageKey, imageKey)).get();
  return photo && `data:image/jpeg;base64,${photo.jpegBase64}`;
}

export function listUncachedPhotoKeys(database: Database): string[] {
  const rows = database
    .selectDistinct({ imageKey: sql<string>`${products.imageKey}` })
    .from(products)
    .leftJoin(productPhotos, IS_PRODUCT_PHOTO)
    // Unlike LIKE, GLOB is case-sensitive and can use the index.
    .where(and(sql`${products.imageKey} glob ${`${PHOTO_KEY_PREFIX}*`}`, isNull(productPhotos.imageKey)))
    .all();
  return rows.map(row => row.imageKey);
}

export function insertPhoto(database: Database, photo: typeof productPhotos.$inferInsert): void {
  database.insert(productPhotos).values(photo).onConflictDoNothing().run();
}

export function deleteUnusedPhotos(database: Database, cachedBefore: Instant): void {
  const isUnused = notExists(database.select({ id: products.id }).from(products).where(IS_PRODUCT_PHOTO));
  database
    .delete(productPhotos)
    .where(and(lt(productPhotos.cachedAt, cachedBefore), isUnused))
    .run();
}
