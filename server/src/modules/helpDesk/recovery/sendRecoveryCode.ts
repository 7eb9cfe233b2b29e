import type {Language} from '@michikusa/core/contract/fields';
import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@michikusa/core/contract/signIn';
import type {RecoveryCodeRequest} from '@michikusa/core/contract/staff/recoveries';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../../../context';
import {lockWalker} from '../../../ledger/postings';
import {normalizeContact} from '../../../messaging/contact';
import {sendMessage, type Message} from '../../../messaging/sendMessage';
import {recordAuditEvent} from '../../auditLog/recordAuditEvent';
import {issueSignInCode} from '../../signIn/codes';
import {limitCodeRequests} from '../../signIn/limits';
import {assertContactUsable} from './newContact';

/** It names no account, because a mistyped contact delivers it to a stranger. */
function buildCodeMessage(code: string, language: Language): Message {
  const messages = {
    ja: {
      subject: '【みちくさ】窓口でのお手続きの確認コード',
      text: `みちくさの連絡先を変更するための確認コードは ${code} です。\n${SIGN_IN_CODE_LIFETIME_MINUTES}分以内に、窓口の職員にお見せください。お心当たりがない場合は、誰にも教えないでください。`,
    },
    en: {
      subject: "Your Michikusa code for the city's counter",
      text: `The code to move your Michikusa account to this contact is ${code}.\nShow it at the counter within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for this, do not share it with anyone.`,
    },
  };
  return messages[language];
}

/** Sends the code with which `requestRecovery` proves that the walker receives messages at the new contact. */
export async function sendRecoveryCode(
  context: ServerContext,
  request: FastifyRequest,
  staffId: string,
  {walkerId, newContact: typedContact}: RecoveryCodeRequest,
): Promise<void> {
  const {db, clock} = context;
  const newContact = normalizeContact(typedContact);
  const {language} = await db.transaction().execute(async trx => {
    const walker = await lockWalker(trx, walkerId);
    await assertContactUsable(trx, walker.contact, newContact);
    return walker;
  });
  await limitCodeRequests(context, request, newContact);
  const code = await issueSignInCode(context, newContact, 'recovery');
  await sendMessage(context, newContact, buildCodeMessage(code, language));
  await recordAuditEvent(
    db,
    {staffId, walkerId, action: 'recoveries.sendCode'},
    clock.now(),
  );
}
