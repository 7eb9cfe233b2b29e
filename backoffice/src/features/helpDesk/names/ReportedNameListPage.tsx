import type {ReportedName} from '@michikusa/core/contract/staff/moderation';
import {Stack} from '@mui/material';
import {useTranslate} from 'react-admin';
import {SecondaryText} from '../../../components/textParts';
import {ConfirmButton} from '../../../forms/actionButtons';
import {JapanDateTimeField} from '../../../lists/JapanDateTimeField';
import {ListPage} from '../../../lists/ListPage';
import {NumberColumn, TableColumn} from '../../../lists/tableColumns';
import {reportedNameApi} from '../helpDeskApi';
import {WalkerLink} from '../walkerLabels';
import {ResetNameButton} from './ResetNameButton';

function CurrentName({target}: {target: ReportedName}) {
  const translate = useTranslate();
  const {subject, id, name, reportedNames} = target;
  const formerNames = reportedNames.filter(
    reportedName => reportedName !== name,
  );
  return (
    <>
      {subject === 'walker' ? (
        <WalkerLink id={id} nickname={name} />
      ) : (
        <b>{name}</b>
      )}
      {formerNames.length > 0 && (
        <SecondaryText>
          {translate('helpDesk.names.reportedAs', {
            names: formerNames.join(' / '),
          })}
        </SecondaryText>
      )}
    </>
  );
}

function NameActions({target}: {target: ReportedName}) {
  const translate = useTranslate();
  return (
    <Stack direction="row" gap={1}>
      <ResetNameButton target={target} />
      <ConfirmButton
        label="helpDesk.names.dismiss"
        message={translate('helpDesk.names.dismissMessage', {
          name: target.name,
        })}
        onConfirm={() => reportedNameApi.dismissReports({body: target})}
      />
    </Stack>
  );
}

export function ReportedNameListPage() {
  const translate = useTranslate();
  return (
    <ListPage
      title="resources.reportedNames.name"
      description="helpDesk.names.description"
      emptyMessage="helpDesk.names.empty"
      sort={{field: 'reporterCount', order: 'DESC'}}
    >
      <TableColumn<ReportedName>
        label="helpDesk.names.currentName"
        render={target => <CurrentName target={target} />}
      />
      <TableColumn<ReportedName>
        label="helpDesk.names.subject"
        render={({subject}) => translate(`helpDesk.names.subjects.${subject}`)}
      />
      <NumberColumn
        source="reporterCount"
        label="helpDesk.names.reporterCount"
      />
      <TableColumn
        source="lastReportedAt"
        label="helpDesk.names.lastReportedAt"
        field={JapanDateTimeField}
      />
      <TableColumn<ReportedName>
        label="helpDesk.actions"
        render={target => <NameActions target={target} />}
      />
    </ListPage>
  );
}
