import {LEDGER_KINDS_BY_FILTER} from '@michikusa/core/contract/points';

export const pointReplies = {
  getSummary: ({balance, tickets}) => ({
    balance,
    tickets,
    expiresOn: '2027-03-31',
  }),

  listLedgerEntries(state, {query: {filter, limit, cursor = Infinity}}) {
    const matches = state.ledgerEntries.filter(
      entry =>
        entry.id < cursor &&
        LEDGER_KINDS_BY_FILTER[filter].includes(entry.kind),
    );
    return {
      entries: matches.slice(0, limit),
      nextCursor: matches.length > limit ? matches[limit - 1].id : null,
    };
  },
};
