import {
  auditLogRoutes,
  type AuditRecord,
} from '@michikusa/core/contract/staff/auditLog';
import {Link} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {DataTable, DateInput, useListContext, useTranslate} from 'react-admin';
import {Link as RouterLink} from 'react-router-dom';
import {createApi} from '../../api/client';
import {CsvDownloadButton} from '../../components/CsvDownloadButton';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {useLanguage} from '../../i18n/useLanguage';
import {JapanDateTimeField} from '../../lists/JapanDateTimeField';
import {ListPage} from '../../lists/ListPage';
import {SearchFilter} from '../../lists/SearchFilter';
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
    <CsvDownloadButton
      route={auditLogRoutes.exportCsv}
      query={{...filterValues, language}}
    />
  );
}

export function AuditLogPage() {
  const translate = useTranslate();
  const renderTarget = ({targetLabel, walkerId}: AuditRecord) => (
    <>
      <div>{targetLabel}</div>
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
      <DataTable.Col
        source="createdAt"
        label="auditLog.time"
        field={JapanDateTimeField}
      />
      <DataTable.Col<AuditRecord>
        label="auditLog.staff"
        render={event => event.staffName ?? translate('auditLog.operator')}
      />
      <DataTable.Col<AuditRecord>
        label="auditLog.action"
        render={event => translate(`auditActions.${event.action}`)}
      />
      <DataTable.Col<AuditRecord>
        label="auditLog.target"
        render={renderTarget}
      />
      <DataTable.Col<AuditRecord>
        label="auditLog.details"
        sx={{width: '30%', minWidth: 180, overflowWrap: 'anywhere'}}
        render={event => <AuditDetails details={event.details} />}
      />
    </ListPage>
  );
}
