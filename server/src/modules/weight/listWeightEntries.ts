import {
  MAX_LISTED_WEIGHT_ENTRIES,
  type WeightEntry,
} from '@michikusa/core/contract/weight';
import {calculateBmi} from '@michikusa/core/rules/body';
import type {NotNull} from 'kysely';
import type {Database} from '../../db/database';

export async function listWeightEntries(
  db: Database,
  walkerId: string,
): Promise<WeightEntry[]> {
  const rows = await db
    .selectFrom('weightEntries')
    .innerJoin('profiles', 'profiles.walkerId', 'weightEntries.walkerId')
    .select(['date', 'weightKg', 'heightCm'])
    .where('weightEntries.walkerId', '=', walkerId)
    .where('weightKg', 'is not', null)
    .$narrowType<{weightKg: NotNull}>()
    .orderBy('date', 'desc')
    .limit(MAX_LISTED_WEIGHT_ENTRIES)
    .execute();
  return rows.map(({date, weightKg, heightCm}) => ({
    date,
    weightKg,
    bmi: calculateBmi(weightKg, heightCm),
  }));
}
