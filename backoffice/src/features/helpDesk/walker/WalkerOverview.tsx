import type {WalkerDetail} from '@michikusa/core/contract/staff/helpDesk';
import {Alert} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Columns} from '../../../components/Columns';
import {LinkAlert} from '../../../components/LinkAlert';
import {StatCard} from '../../../components/StatCard';
import {useFormatters} from '../../../i18n/useFormatters';

export function WalkerOverview({walker}: {walker: WalkerDetail}) {
  const translate = useTranslate();
  const {formatAmount, formatDate} = useFormatters();
  const {points, lastSync} = walker;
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
        <LinkAlert
          message="helpDesk.recovery.pending"
          linkLabel="helpDesk.recovery.openList"
          path="/recoveries"
        />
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
