import type {Reward} from '@michikusa/core/contract/rewards';

export type EntryBlockReason =
  'closed' | 'drawn' | 'cancelled' | 'underAge' | 'notAffiliated' | 'noTickets';

/** Why the walker cannot enter `reward`, or null. `tickets` is undefined until it has loaded. */
export function getEntryBlockReason(
  {status, eligibility}: Reward,
  tickets: number | undefined,
): EntryBlockReason | null {
  if (status !== 'open') {
    return status;
  }
  if (eligibility === 'underAge' || eligibility === 'notAffiliated') {
    return eligibility;
  }
  return tickets === 0 ? 'noTickets' : null;
}
