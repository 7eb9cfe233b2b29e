import type {Language} from '@michikusa/core/contract/fields';
import type {Session} from '@michikusa/core/contract/signIn';
import type {ServerContext} from '../../context';
import {hashSecret} from '../../security/secrets';
import {replaceSession} from './sessions';

/** Signs in the owner of a verified `contact`, creating the account on first use. */
export function signInContact(
  context: ServerContext,
  contact: string,
  language: Language,
): Promise<Session> {
  const now = context.clock.now();
  return context.db.transaction().execute(async trx => {
    const walker = await trx
      .insertInto('walkers')
      .values({contact, language, createdAt: now})
      .onConflict(conflict =>
        conflict.column('contact').doUpdateSet({language}),
      )
      .returning('id')
      .executeTakeFirstOrThrow();

    // Runs after the insert, which waits for any concurrent deletion of the same contact.
    await trx
      .updateTable('walkers')
      .from('deletedAccounts')
      .set(eb => ({
        stepsEarnAfter: eb.fn<string | null>('greatest', [
          'stepsEarnAfter',
          'lastStepDate',
        ]),
        isReregistered: true,
      }))
      .where('id', '=', walker.id)
      .where('contactHash', '=', hashSecret(context.settings, contact))
      .where('expiresAt', '>', now)
      .execute();

    return replaceSession(trx, walker.id, 'signed_in_elsewhere', now);
  });
}
