import {findSignInCode} from '../../../dev/server/outbox';
import {endSession, startSession} from '../../../src/services/session';
import {discardAccountRecords} from '../../../src/services/sync/queue';
import {createPhone, getSession} from '../phone';

const AFFILIATIONS = [
  'resident',
  'resident',
  'resident',
  'worker',
  'student',
  'none',
];

export async function signIn(walker) {
  const {simulation, phone, contact} = walker;
  await phone.api.signIn.requestCode({body: {contact}});
  const code = findSignInCode(simulation.server.outbox.messages, contact);
  const session = await phone.api.signIn.createSession({body: {contact, code}});
  await startSession(phone, session);
  walker.lastKnownId = session.walkerId;
}

export async function saveProfile({phone, profile, random}) {
  await phone.api.profile.saveProfile({
    body: {...profile, affiliation: random.pickItem(AFFILIATIONS)},
  });
  await phone.stores.session.saveState({hasProfile: true});
}

/** Half of the new phones restore the health history, and so send the same days again. */
export async function replacePhone(walker) {
  const {phone, random} = walker;
  walker.previousPhone = phone;
  walker.phone = await createPhone(
    walker,
    random.drawBoolean(0.5) ? phone.stepSource : undefined,
  );
}

export async function transferAccount(walker) {
  const {code} = await walker.phone.api.account.issueTransferCode();
  await replacePhone(walker);
  const session = await walker.phone.api.account.redeemTransferCode({
    body: {code},
  });
  await startSession(walker.phone, session);
}

/** The walker signs up again on next opening the app. A reinstalled app no longer knows which days it sent. */
export async function deleteAccount(walker) {
  const {phone, random} = walker;
  const {walkerId} = getSession(phone);
  await phone.api.account.deleteAccount();
  await endSession(phone, null);
  await discardAccountRecords(phone.stores.syncQueue, walkerId);
  if (random.drawBoolean(0.5)) {
    walker.phone = await createPhone(walker, phone.stepSource);
  }
}
