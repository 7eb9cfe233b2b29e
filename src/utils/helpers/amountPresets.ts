import {
  calculateTickets,
  POINTS_PER_TICKET,
} from '@michikusa/core/rules/tickets';

const PRESET_TICKET_COUNTS = [1, 2, 3, 5, 10];

/** Ascending ticket counts to offer. The last is always `tickets`. */
export function listTicketPresets(tickets: number): number[] {
  return [...PRESET_TICKET_COUNTS.filter(count => count < tickets), tickets];
}

/** Ascending amounts that each give a whole number of tickets, followed by `balance` itself. */
export function listDonationPresets(balance: number): number[] {
  const multiples = listTicketPresets(calculateTickets(balance))
    .map(count => count * POINTS_PER_TICKET)
    .filter(points => points > 0 && points < balance);
  return [...multiples, balance];
}
