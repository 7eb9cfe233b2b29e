import type {WalkerDetail} from '@michikusa/core/contract/staff/helpDesk';
import {Alert, Button} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {Columns} from '../../../components/Columns';
import {StatCard} from '../../../components/StatCard';
import {useFormatters} from '../../../i18n/useFormatters';

export function WalkerOverview({walker}: {walker: WalkerDetail}) {
  const translate = useTranslate();
  const {formatAmount, formatDate} = useFormatters();
  const {points, lastSync} = walker;
  const recoveryLink = (
    <Button component={Link} to="/recoveries" color="inherit" size="small">
      {translate('helpDesk.recovery.openList')}
    </Button>
  );
  return (
    <>
      {walker.suspensionReason && (
        <Alert severity="error">
          {translate('helpDesk.account.suspendedBecause', {
            reason: walker.suspensionReason,
          })}
        </Alert>
      )}
      {walker.hasPendingRecovery && (
        <Alert severity="warning" action={recoveryLink}>
          {translate('helpDesk.recovery.pending')}
        </Alert>
      )}
      <Columns>
        <StatCard
          label="helpDesk.account.balance"
          value={formatAmount(points.balance)}
          description={translate('helpDesk.account.expiresOn', {
            date: formatDate(points.expiresOn),
          })}
        />
        <StatCard
          label="helpDesk.account.tickets"
          value={formatAmount(points.tickets)}
        />
        <StatCard
          label="helpDesk.account.lastSync"
          value={
            lastSync
              ? formatDate(lastSync.syncedAt)
              : translate('helpDesk.account.neverSynced')
          }
          description={
            lastSync?.source ? `helpDesk.sources.${lastSync.source}` : undefined
          }
        />
      </Columns>
    </>
  );
}
