import {ApiError} from '@michikusa/core/contract/errors';
import type {ProfileInput} from '@michikusa/core/contract/profile';
import {calculateAge} from '@michikusa/core/rules/eligibility';
import {DEFAULT_DAILY_GOAL} from '@michikusa/core/rules/steps';
import type {Database} from '../../db/database';
import {createSuspendedError} from '../../http/accessControl';
import {lockWalker, postLedgerEntry} from '../../ledger/postings';
import {getCitySettings, listAreas} from '../city/queries';
import {findProfile} from './queries';

async function validateProfileInput(
  db: Database,
  input: ProfileInput,
  now: Date,
): Promise<void> {
  if (calculateAge(input.birthYear, now) < 0) {
    throw new ApiError(
      'invalid_birth_year',
      `birthYear ${input.birthYear} is in the future`,
    );
  }
  const areas = await listAreas(db);
  if (!areas.some(area => area.id === input.area)) {
    throw new ApiError(
      'unknown_area',
      `area ${input.area} is not one of the city's areas`,
    );
  }
}

export async function saveProfile(
  db: Database,
  walkerId: string,
  input: ProfileInput,
  now: Date,
): Promise<void> {
  const city = await getCitySettings(db);
  await validateProfileInput(db, input, now);

  await db.transaction().execute(async trx => {
    const walker = await lockWalker(trx, walkerId);
    if (walker.suspendedAt) {
      throw createSuspendedError(walkerId);
    }
    const previous = await findProfile(trx, walkerId);
    const isSameConsent = previous?.termsVersion === input.termsVersion;
    if (!isSameConsent && input.termsVersion !== city.termsVersion) {
      throw new ApiError(
        'terms_outdated',
        `termsVersion is ${input.termsVersion}, expected ${city.termsVersion}`,
      );
    }

    const {area, gender = null, ...otherFields} = input;
    const columns = {
      ...otherFields,
      gender,
      areaId: area,
      termsAcceptedAt: isSameConsent ? previous.termsAcceptedAt : now,
    };
    await trx
      .insertInto('profiles')
      .values({...columns, walkerId, dailyGoal: DEFAULT_DAILY_GOAL})
      .onConflict(conflict => conflict.column('walkerId').doUpdateSet(columns))
      .execute();

    if (!previous && !walker.isReregistered && city.welcomePoints > 0) {
      await trx
        .updateTable('walkers')
        .set({welcomedAt: now, welcomePoints: city.welcomePoints})
        .where('id', '=', walkerId)
        .execute();
      await postLedgerEntry(
        trx,
        {
          walkerId,
          kind: 'welcome',
          refId: 'welcome',
          amount: city.welcomePoints,
        },
        now,
      );
    }
  });
}
