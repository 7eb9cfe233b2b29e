import type {Preferences} from '@michikusa/core/contract/profile';
import type {Database} from '../../db/database';

export async function updatePreferences(
  db: Database,
  walkerId: string,
  preferences: Preferences,
): Promise<void> {
  const {language, ...profileColumns} = preferences;
  if (language) {
    await db
      .updateTable('walkers')
      .set({language})
      .where('id', '=', walkerId)
      .execute();
  }
  if (Object.keys(profileColumns).length > 0) {
    await db
      .updateTable('profiles')
      .set(profileColumns)
      .where('walkerId', '=', walkerId)
      .execute();
  }
}
