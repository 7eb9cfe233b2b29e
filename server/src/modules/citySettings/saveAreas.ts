import {randomUUID} from 'node:crypto';
import {ApiError} from '@michikusa/core/contract/errors';
import type {AreaInput} from '@michikusa/core/contract/staff/citySettings';
import {sql} from 'kysely';
import {FOREIGN_KEY_VIOLATION, mapViolation} from '../../db/constraintErrors';
import type {DatabaseTransaction} from '../../db/database';
import {listAreas} from '../city/queries';

async function deleteOmittedAreas(
  trx: DatabaseTransaction,
  areas: AreaInput[],
): Promise<void> {
  const omittedAreas = (await listAreas(trx)).filter(
    stored => !areas.some(area => area.id === stored.id),
  );
  // One statement each, so that the error can name the area.
  for (const {id, name} of omittedAreas) {
    await trx
      .deleteFrom('areas')
      .where('id', '=', id)
      .execute()
      .catch(
        mapViolation(
          FOREIGN_KEY_VIOLATION,
          () =>
            new ApiError('area_in_use', `Area ${id} has walkers or courses`, {
              name,
            }),
        ),
      );
  }
}

/** Schools hold their ward by name, because imported files have no ids. */
async function renameSchoolWards(
  trx: DatabaseTransaction,
  areas: AreaInput[],
): Promise<void> {
  await sql`
    update schools set ward = renamed.name, version = version + 1
    from unnest(${areas.map(area => area.id)}::uuid[], ${areas.map(area => area.name)}::text[]) as renamed (id, name)
    join areas on areas.id = renamed.id and areas.name <> renamed.name
    where schools.ward = areas.name
  `.execute(trx);
}

/** Makes the stored areas equal to `areas`, in that order. */
export async function saveAreas(
  trx: DatabaseTransaction,
  areas: AreaInput[],
): Promise<void> {
  await deleteOmittedAreas(trx, areas);
  await renameSchoolWards(trx, areas);
  // Releases the unique names first, so that two areas can swap theirs.
  await trx
    .updateTable('areas')
    .set({name: sql`id::text`})
    .execute();
  await trx
    .insertInto('areas')
    .values(
      areas.map((area, sortOrder) => ({
        ...area,
        id: area.id ?? randomUUID(),
        sortOrder,
      })),
    )
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(eb => ({
        name: eb.ref('excluded.name'),
        nameEn: eb.ref('excluded.nameEn'),
        sortOrder: eb.ref('excluded.sortOrder'),
      })),
    )
    .execute();
}
