import {
  auditLogRoutes,
  type AuditRecord,
} from '@michikusa/core/contract/staff/auditLog';
import {Link} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {DateInput, useListContext, useTranslate} from 'react-admin';
import {Link as RouterLink} from 'react-router-dom';
import {createApi} from '../../api/client';
import {DownloadButton} from '../../components/DownloadButton';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {useLanguage} from '../../i18n/useLanguage';
import {JapanDateTimeField} from '../../lists/JapanDateTimeField';
import {ListPage} from '../../lists/ListPage';
import {SearchFilter} from '../../lists/SearchFilter';
import {TableColumn} from '../../lists/tableColumns';
import {AuditDetails} from './AuditDetails';

const auditLogApi = createApi(auditLogRoutes);

function AuditFilters() {
  const {data} = useQuery({
    queryKey: ['auditLog', 'actions'],
    queryFn: () => auditLogApi.listActions(),
  });
  const choices = (data?.actions ?? []).map(id => ({
    id,
    name: `auditActions.${id}`,
  }));
  return (
    <>
      <SearchFilter label="auditLog.search" />
      <ChoiceInput
        source="action"
        label="auditLog.action"
        choices={choices}
        emptyLabel="common.all"
      />
      <DateInput source="firstDate" label="auditLog.firstDate" />
      <DateInput source="lastDate" label="auditLog.lastDate" />
    </>
  );
}

function AuditExportButton() {
  const {filterValues} = useListContext();
  const language = useLanguage();
  return (
    <DownloadButton
      route={auditLogRoutes.exportCsv}
      query={{...filterValues, language}}
    />
  );
}

export function AuditLogPage() {
  const translate = useTranslate();
  const renderTarget = ({targetLabel, walkerId}: AuditRecord) => (
    <>
      {targetLabel && <div>{targetLabel}</div>}
      {walkerId && (
        <Link component={RouterLink} to={`/walkers/${walkerId}/show`}>
          {translate('auditLog.openWalker')}
        </Link>
      )}
    </>
  );
  return (
    <ListPage
      title="resources.auditLog.name"
      description="auditLog.description"
      emptyMessage="auditLog.empty"
      sort={{field: 'createdAt', order: 'DESC'}}
      actions={<AuditExportButton />}
      filters={<AuditFilters />}
    >
      <TableColumn
        source="createdAt"
        label="auditLog.time"
        field={JapanDateTimeField}
      />
      <TableColumn<AuditRecord>
        label="auditLog.staff"
        render={event => event.staffName ?? translate('auditLog.operator')}
      />
      <TableColumn<AuditRecord>
        label="auditLog.action"
        render={event => translate(`auditActions.${event.action}`)}
      />
      <TableColumn<AuditRecord> label="auditLog.target" render={renderTarget} />
      <TableColumn<AuditRecord>
        label="auditLog.details"
        sx={{width: '30%', minWidth: 180, overflowWrap: 'anywhere'}}
        render={event => <AuditDetails details={event.details} />}
      />
    </ListPage>
  );
}
