import {getDateInJapan, getFiscalYearOfDate} from './calendar';
import {runExpiryJob} from './donations';
import {getBalance, Refusal} from './ledger';
import {ROUTE_HANDLERS} from './routes';

function getTotals(city) {
  const accounts = [...city.accounts.values()];
  const years = accounts.flatMap(account =>
    Object.entries(account.pointsByYear).map(([fiscalYear, totalsByKind]) => ({
      walkerId: account.id,
      fiscalYear,
      totalsByKind,
      balance: getBalance(account, fiscalYear),
    })),
  );
  return {
    accounts: accounts.map(({id, tickets}) => ({id, tickets})),
    balances: years,
    ledgerSums: years.flatMap(({walkerId, fiscalYear, totalsByKind}) =>
      Object.entries(totalsByKind).map(([kind, points]) => ({
        walkerId,
        fiscalYear,
        kind,
        points,
      })),
    ),
    donations: city.donations,
    runningTotals: city.donations,
    settlementLines: [...city.settlements].flatMap(([fiscalYear, {lines}]) =>
      lines.map(line => ({...line, fiscalYear})),
    ),
  };
}

/** The product's rules, written a second time in memory. Nothing in this directory imports from outside it. */
export function createModel(clock) {
  const city = {
    welcomePoints: 0,
    lastClearedYear: 0,
    schoolIds: [],
    donations: [],
    content: new Map(),
    accounts: new Map(),
    sessions: new Map(),
    signInCodes: new Map(),
    deletions: new Map(),
    draws: new Map(),
    plans: new Map(),
    previews: new Map(),
    settlements: new Map(),
  };

  function getTime() {
    const nowMs = clock.now().getTime();
    const today = getDateInJapan(nowMs);
    return {nowMs, today, fiscalYear: getFiscalYearOfDate(today)};
  }

  /**
   * Predicts the outcome of a request that reached the server. `request.generatedIds` holds the only
   * values that come from the server: the random tokens, codes and ids that later requests quote.
   */
  function applyRequest(routeKey, request) {
    try {
      return {
        reply: ROUTE_HANDLERS[routeKey]({...request, ...getTime(), city}) ?? {},
      };
    } catch (error) {
      if (error instanceof Refusal) {
        return {refusalReason: error.message};
      }
      throw error;
    }
  }

  function saveContent(table, row) {
    if (table === 'schools' && !city.content.has(row.id)) {
      city.schoolIds.push(row.id);
    }
    city.content.set(row.id, {...city.content.get(row.id), ...row});
  }

  return {
    applyRequest,
    saveContent,
    setWelcomePoints(points) {
      city.welcomePoints = points;
    },
    runExpiryJob: () => runExpiryJob(city, getTime().fiscalYear),
    getTotals: () => getTotals(city),
  };
}
