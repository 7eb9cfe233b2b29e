import {ApiError} from '@michikusa/core/contract/errors';
import {getFiscalYear} from '@michikusa/core/rules/calendar';
import {TEST_NOW, TEST_TODAY} from '../manualClock';

export function addLedgerEntry(
  state,
  {kind, amount, label = null, date = TEST_TODAY},
) {
  const entry = {
    id: state.ledgerEntries.length + 1,
    kind,
    amount,
    label,
    date,
    fiscalYear: getFiscalYear(date),
    createdAt: new Date(TEST_NOW).toISOString(),
  };
  state.ledgerEntries = [entry, ...state.ledgerEntries];
  state.balance += amount;
}

/** Calls `applyRequest` once per `body.id`. The receipt is `body` plus the fields that it returns. */
export function applyIdempotently(state, body, applyRequest) {
  state.receiptsById[body.id] ??= {...body, ...applyRequest()};
  const receipt = state.receiptsById[body.id];
  if (Object.keys(body).some(field => body[field] !== receipt[field])) {
    throw new ApiError('request_id_reused', `id ${body.id} has another body`);
  }
  return receipt;
}
