import {isDeepStrictEqual} from 'node:util';

/** The model's prediction that the server answers with a 4xx status and changes nothing. */
export class Refusal extends Error {}

export function refuseUnless(condition, reason) {
  if (!condition) {
    throw new Refusal(reason);
  }
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function addPoints(account, fiscalYear, kind, amount) {
  const totalsByKind = (account.pointsByYear[fiscalYear] ??= {});
  totalsByKind[kind] = (totalsByKind[kind] ?? 0) + amount;
  return amount;
}

export function getBalance(account, fiscalYear) {
  return sumValues(Object.values(account.pointsByYear[fiscalYear] ?? {}));
}

/** Returns the points added, which are 0 if `awardKey` has earned before. */
export function awardOnce({account, fiscalYear}, kind, awardKey, points) {
  if (account.awardKeys.has(awardKey)) {
    return 0;
  }
  account.awardKeys.add(awardKey);
  return addPoints(account, fiscalYear, kind, points);
}

/** The same id gives the same reply and one effect; the same id with another body is refused. */
export function makeIdempotent(handleRequest) {
  return request => {
    const {account, body} = request;
    if (!account.receipts.has(body.id)) {
      account.receipts.set(body.id, {body, reply: handleRequest(request)});
    }
    const receipt = account.receipts.get(body.id);
    refuseUnless(isDeepStrictEqual(receipt.body, body), 'the id is reused');
    return receipt.reply;
  };
}

export const adjustPoints = makeIdempotent(
  ({account, fiscalYear, body: {amount}}) => {
    const balanceAfter = getBalance(account, fiscalYear) + amount;
    refuseUnless(balanceAfter >= 0, 'the balance would be negative');
    addPoints(account, fiscalYear, 'adjustment', amount);
    return {amount, balanceAfter};
  },
);

export function getSummary({account, fiscalYear}) {
  return {balance: getBalance(account, fiscalYear), tickets: account.tickets};
}
