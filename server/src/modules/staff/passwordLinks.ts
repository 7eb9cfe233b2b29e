import {ApiError} from '@michikusa/core/contract/errors';
import type {Language} from '@michikusa/core/contract/fields';
import {
  INVITATION_LIFETIME_DAYS,
  RESET_LINK_LIFETIME_MINUTES,
} from '@michikusa/core/contract/staff/passwords';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import type {Message} from '../../messaging/sendMessage';
import {generateToken, hashToken} from '../../security/secrets';
import {buildInvitationMessage, buildResetMessage} from './messages';

interface LinkRecipient {
  id: string;
  hasPassword: boolean;
}

/** Cancels the member's previous link and returns the new one's path. */
export async function issuePasswordLink(
  db: Database,
  member: LinkRecipient,
  now: Date,
): Promise<string> {
  const token = generateToken();
  const lifetimeMs = member.hasPassword
    ? RESET_LINK_LIFETIME_MINUTES * MINUTE_MS
    : INVITATION_LIFETIME_DAYS * DAY_MS;
  const link = {
    tokenHash: hashToken(token),
    expiresAt: addMilliseconds(now, lifetimeMs),
  };
  await db
    .insertInto('staffPasswordLinks')
    .values({staffId: member.id, ...link})
    .onConflict(conflict => conflict.column('staffId').doUpdateSet(link))
    .execute();
  // Browsers do not send the fragment, so the token reaches no access log.
  return `/admin/#/set-password?token=${token}`;
}

/** An invitation, or a reset message for a member who already has a password. */
export async function issuePasswordMessage(
  {clock, settings}: ServerContext,
  db: Database,
  member: LinkRecipient,
  language: Language,
): Promise<Message> {
  const path = await issuePasswordLink(db, member, clock.now());
  const buildMessage = member.hasPassword
    ? buildResetMessage
    : buildInvitationMessage;
  return buildMessage(new URL(path, settings.publicUrl).href, language);
}

/** Spends the link and returns its member's id. */
export async function consumePasswordLink(
  db: Database,
  token: string,
  now: Date,
): Promise<string> {
  const {staffId} = await db
    .deleteFrom('staffPasswordLinks')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .returning('staffId')
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'invalid_password_link',
          'token is unknown, expired or used',
        ),
    );
  return staffId;
}
