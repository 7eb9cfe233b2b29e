import {
  RECOVERY_NOTICE_RETRY_DAYS,
  type Recovery,
} from '@michikusa/core/contract/staff/recoveries';
import {formatContact} from '@michikusa/core/rules/formatContact';
import {useTranslate} from 'react-admin';
import {StatusChip, type StatusTone} from '../../../components/StatusChip';
import {SecondaryText} from '../../../components/textParts';
import {JapanDateTimeField} from '../../../lists/JapanDateTimeField';
import {ListPage} from '../../../lists/ListPage';
import {TableColumn} from '../../../lists/tableColumns';
import {WalkerLink} from '../walkerLabels';
import {RecoveryActions} from './RecoveryActions';

const TONE_BY_STATUS: Record<Recovery['status'], StatusTone> = {
  pending: 'warning',
  approved: 'success',
  cancelled: 'default',
  expired: 'default',
};

function RecoveryStatus({recovery}: {recovery: Recovery}) {
  const translate = useTranslate();
  const {status, deciderName, isOldContactNotified} = recovery;
  return (
    <>
      <StatusChip
        label={`helpDesk.recovery.statuses.${status}`}
        tone={TONE_BY_STATUS[status]}
      />{' '}
      {deciderName}
      {status === 'approved' && (
        <SecondaryText>
          {isOldContactNotified
            ? translate('helpDesk.recovery.notified')
            : translate('helpDesk.recovery.notNotified', {
                days: RECOVERY_NOTICE_RETRY_DAYS,
              })}
        </SecondaryText>
      )}
    </>
  );
}

export function RecoveryListPage() {
  return (
    <ListPage
      title="resources.recoveries.name"
      description="helpDesk.recovery.description"
      emptyMessage="helpDesk.recovery.empty"
      sort={{field: 'createdAt', order: 'DESC'}}
    >
      <TableColumn<Recovery>
        label="helpDesk.walker"
        render={({walkerId, nickname}) => (
          <WalkerLink id={walkerId} nickname={nickname} />
        )}
      />
      <TableColumn<Recovery>
        label="helpDesk.recovery.newContact"
        render={recovery => formatContact(recovery.newContact)}
      />
      <TableColumn<Recovery>
        source="createdAt"
        label="helpDesk.recovery.requested"
        render={recovery => (
          <>
            <JapanDateTimeField source="createdAt" />
            <SecondaryText>{recovery.requesterName}</SecondaryText>
          </>
        )}
      />
      <TableColumn<Recovery>
        label="helpDesk.status.label"
        render={recovery => <RecoveryStatus recovery={recovery} />}
      />
      <TableColumn<Recovery>
        label="helpDesk.actions"
        render={recovery =>
          recovery.status === 'pending' && (
            <RecoveryActions recovery={recovery} />
          )
        }
      />
    </ListPage>
  );
}
