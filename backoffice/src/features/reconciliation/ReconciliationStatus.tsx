import {Link} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Link as RouterLink} from 'react-router-dom';
import {useHasRole} from '../../auth/session';
import {ErrorAlert} from '../../components/QueryState';
import {RECONCILIATION_PAGE, useLatestResult} from './reconciliationQueries';
import {ResultAlert} from './ResultAlert';

/** The dashboard's line about the latest recount. */
export function ReconciliationStatus() {
  const translate = useTranslate();
  const canViewDifferences = useHasRole(RECONCILIATION_PAGE.roles);
  const {data, error, refetch} = useLatestResult();
  if (!data) {
    return <ErrorAlert error={error} onRetry={refetch} />;
  }
  return (
    <ResultAlert result={data.result}>
      {canViewDifferences && Boolean(data.result?.differenceCount) && (
        <Link
          component={RouterLink}
          to={RECONCILIATION_PAGE.path}
          color="inherit"
          fontWeight="bold"
          underline="always"
        >
          {translate('reconciliation.viewDifferences')}
        </Link>
      )}
    </ResultAlert>
  );
}
