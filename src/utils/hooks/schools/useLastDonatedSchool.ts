import {useRecentLedgerEntries} from '../points/useRecentLedgerEntries';
import {useSchools} from './useSchools';

/** The recipient of the last donation. The ledger holds only its name, so a name that several schools share gives none. */
export function useLastDonatedSchool() {
  const schoolName = useRecentLedgerEntries('donated', 1).data?.[0]?.label;
  const matches = useSchools().data?.filter(
    school => school.name === schoolName,
  );
  return matches?.length === 1 ? matches[0] : undefined;
}
