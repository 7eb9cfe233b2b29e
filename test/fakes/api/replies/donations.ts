import {ApiError} from '@michikusa/core/contract/errors';
import {calculateTickets} from '@michikusa/core/rules/tickets';
import {addLedgerEntry, applyIdempotently} from '../stateChanges';

function applyDonation(state, {schoolId, points}) {
  const school = state.schools.find(({id}) => id === schoolId);
  if (schoolId && !school) {
    throw new ApiError('school_unavailable', `School ${schoolId} is unknown`);
  }
  if (points > state.balance) {
    throw new ApiError(
      'insufficient_points',
      `points ${points} exceeds the balance`,
      {balance: state.balance},
    );
  }
  const ticketsIssued = calculateTickets(points);
  addLedgerEntry(state, {
    kind: 'donation',
    amount: -points,
    label: school?.name,
  });
  state.tickets += ticketsIssued;
  return {ticketsIssued, balance: state.balance};
}

export const donationReplies = {
  createDonation: (state, {body}) =>
    applyIdempotently(state, body, () => applyDonation(state, body)),
};
