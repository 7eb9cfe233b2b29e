import {staffDrawRoutes} from '@michikusa/core/contract/staff/draws';
import {Alert, Button} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {useHasRole} from '../../auth/session';
import {drawApi} from './drawApi';

/** No job runs a draw, so administrators are reminded of those whose entries have closed. */
export function DueDrawsAlert() {
  const translate = useTranslate();
  const canRunDraws = useHasRole(staffDrawRoutes.run.access);
  const {data} = useQuery({
    queryKey: ['draws', 'due'],
    queryFn: () => drawApi.list({query: {status: 'closed', perPage: 1}}),
    enabled: canRunDraws,
  });
  if (!data?.total) {
    return null;
  }
  return (
    <Alert
      role="status"
      severity="warning"
      action={
        <Button color="inherit" size="small" component={Link} to="/draws">
          {translate('draws.openList')}
        </Button>
      }
    >
      {translate('draws.due', {smart_count: data.total})}
    </Alert>
  );
}
