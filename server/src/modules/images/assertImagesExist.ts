import {ApiError} from '@michikusa/core/contract/errors';
import type {Database} from '../../db/database';

/** For ids inside jsonb, which have no foreign key. `fieldName` names the list in the error. */
export async function assertImagesExist(
  db: Database,
  fieldName: string,
  items: {imageId: string | null}[],
): Promise<void> {
  const imageIds = [...new Set(items.flatMap(({imageId}) => imageId ?? []))];
  const images = await db
    .selectFrom('images')
    .select('id')
    .where(eb => eb('id', '=', eb.fn.any(eb.val(imageIds))))
    .execute();
  if (images.length < imageIds.length) {
    throw new ApiError(
      'unknown_reference',
      `An imageId in ${fieldName} does not exist`,
    );
  }
}
