import {ApiError} from '@michikusa/core/contract/errors';
import type {DatabaseTransaction} from '../../../db/database';

export function createContactInUseError(): ApiError {
  return new ApiError(
    'recovery_contact_in_use',
    'newContact belongs to another account',
  );
}

/** An account without a profile holds nothing, so it does not count as using the contact. */
async function assertContactAvailable(
  trx: DatabaseTransaction,
  newContact: string,
): Promise<void> {
  const staffMember = await trx
    .selectFrom('staffMembers')
    .select('id')
    .where('email', '=', newContact)
    .executeTakeFirst();
  if (staffMember) {
    throw new ApiError(
      'recovery_contact_is_staff',
      "newContact is a staff member's address",
    );
  }
  const owner = await trx
    .selectFrom('walkers')
    .innerJoin('profiles', 'walkerId', 'walkers.id')
    .select('id')
    .where('contact', '=', newContact)
    .executeTakeFirst();
  if (owner) {
    throw createContactInUseError();
  }
}

export async function assertContactUsable(
  trx: DatabaseTransaction,
  oldContact: string,
  newContact: string,
): Promise<void> {
  if (newContact === oldContact) {
    throw new ApiError(
      'recovery_contact_unchanged',
      "newContact is the account's current contact",
    );
  }
  await assertContactAvailable(trx, newContact);
}

/** Deletes the empty account that a walker creates by trying `newContact` before the approval. */
export async function releaseContact(
  trx: DatabaseTransaction,
  newContact: string,
): Promise<void> {
  // The lock keeps the account from gaining a profile between the check and the deletion.
  const account = await trx
    .selectFrom('walkers')
    .select('id')
    .where('contact', '=', newContact)
    .forNoKeyUpdate()
    .executeTakeFirst();
  await assertContactAvailable(trx, newContact);
  if (account) {
    await trx.deleteFrom('walkers').where('id', '=', account.id).execute();
  }
}
