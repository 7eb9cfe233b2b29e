import {addMilliseconds, DAY_MS} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {Database} from '../../db/database';

// An upload is unused until its form is saved, and a form can stay open over a weekend.
const UNUSED_IMAGE_LIFETIME_MS = 7 * DAY_MS;

/** Deletes images that were replaced, or uploaded to a form that was never saved. */
export async function purgeUnusedImages(
  db: Database,
  now: Date,
): Promise<void> {
  await sql`
    delete from images
    where created_at < ${addMilliseconds(now, -UNUSED_IMAGE_LIFETIME_MS)} and not exists (
      select from (
        select image_id from notices
        union all select (jsonb_array_elements(photos)->>'imageId')::uuid from notices
        union all select image_id from events
        union all select image_id from rewards
        union all select image_id from courses
        union all select (jsonb_array_elements(milestones)->>'imageId')::uuid from courses
        union all select (jsonb_array_elements(photos)->>'imageId')::uuid from notices
      ) as used
      where used.image_id = images.id
    )
  `.execute(db);
}
