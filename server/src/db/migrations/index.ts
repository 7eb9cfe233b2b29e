import foundation from './001_foundation';
import ledger from './002_ledger';
import weight from './003_weight';
import noticesSurveys from './004_notices_surveys';
import transfer from './005_transfer';
import walks from './006_walks';
import groups from './007_groups';
import staff from './008_staff';
import helpDesk from './009_help_desk';
import reports from './010_reports';
import draws from './011_draws';
import settlement from './012_settlement';
import reconciliation from './013_reconciliation';
import jobHeartbeats from './014_job_heartbeats';
import prizeDisclosure from './015_prize_disclosure';

/** SQL scripts, applied in name order. A released script is never edited; add another. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001_foundation': foundation,
  '002_ledger': ledger,
  '003_weight': weight,
  '004_notices_surveys': noticesSurveys,
  '005_transfer': transfer,
  '006_walks': walks,
  '007_groups': groups,
  '008_staff': staff,
  '009_help_desk': helpDesk,
  '010_reports': reports,
  '011_draws': draws,
  '012_settlement': settlement,
  '013_reconciliation': reconciliation,
  '014_job_heartbeats': jobHeartbeats,
  '015_prize_disclosure': prizeDisclosure,
};
