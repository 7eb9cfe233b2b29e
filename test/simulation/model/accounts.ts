import {DAY_MS, MINUTE_MS} from './calendar';
import {clearPastYears} from './donations';
import {addPoints, refuseUnless} from './ledger';

function createAccount({city, fiscalYear, body: {contact}, generatedIds}) {
  const deletion = city.deletions.get(contact);
  const isReregistered = deletion?.fiscalYear === fiscalYear;
  const account = {
    id: generatedIds.walkerId,
    contact,
    isReregistered,
    lastExcludedDate: isReregistered ? deletion.lastStepDate : '',
    profile: null,
    isSuspended: false,
    token: null,
    transferCode: null,
    standingDonation: null,
    tickets: 0,
    pointsByYear: {},
    days: new Map(),
    runs: [],
    awardKeys: new Set(),
    stampedSpotIds: new Set(),
    receipts: new Map(),
  };
  city.accounts.set(account.id, account);
  return account;
}

function findAccount(city, isMatch) {
  return [...city.accounts.values()].find(isMatch);
}

function startOnlySession({city, generatedIds}, account) {
  city.sessions.delete(account.token);
  account.token = generatedIds.token;
  account.transferCode = null;
  city.sessions.set(account.token, account);
  return {walkerId: account.id, hasProfile: account.profile !== null};
}

function isCodeValid(issuedCode, {body, nowMs}) {
  return issuedCode?.code === body.code && nowMs < issuedCode.expiresAtMs;
}

export function requestSignInCode({city, body, nowMs, generatedIds: {code}}) {
  city.signInCodes.set(body.contact, {
    code,
    expiresAtMs: nowMs + 10 * MINUTE_MS,
  });
}

export function signIn(request) {
  const {city, body} = request;
  refuseUnless(
    isCodeValid(city.signInCodes.get(body.contact), request),
    'the sign-in code is not valid',
  );
  city.signInCodes.delete(body.contact);
  const account = findAccount(city, ({contact}) => contact === body.contact);
  return startOnlySession(request, account ?? createAccount(request));
}

export function issueTransferCode({account, nowMs, generatedIds: {code}}) {
  account.transferCode = {code, expiresAtMs: nowMs + 7 * DAY_MS};
}

export function redeemTransferCode(request) {
  const account = findAccount(request.city, ({transferCode}) =>
    isCodeValid(transferCode, request),
  );
  refuseUnless(account, 'the transfer code is not valid');
  return startOnlySession(request, account);
}

export function saveProfile({city, account, fiscalYear, body}) {
  refuseUnless(!account.isSuspended, 'the account is suspended');
  if (!account.profile && !account.isReregistered) {
    addPoints(account, fiscalYear, 'welcome', city.welcomePoints);
  }
  account.profile = body;
}

export function deleteAccount({city, account, fiscalYear}) {
  clearPastYears(city, account, fiscalYear);
  const lastStepDate = [account.lastExcludedDate, ...account.days.keys()]
    .sort()
    .at(-1);
  city.deletions.set(account.contact, {fiscalYear, lastStepDate});
  city.sessions.delete(account.token);
  city.accounts.delete(account.id);
}

export function suspendAccount({account}) {
  account.isSuspended = true;
}

export function reinstateAccount({account}) {
  account.isSuspended = false;
}
