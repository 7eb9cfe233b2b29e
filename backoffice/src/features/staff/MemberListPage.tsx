import type {StaffMember} from '@michikusa/core/contract/staff/members';
import {Translate} from 'react-admin';
import {StatusChip} from '../../components/StatusChip';
import {JapanDateTimeField} from '../../lists/JapanDateTimeField';
import {ListPage} from '../../lists/ListPage';
import {RecordLinkField} from '../../lists/RecordLinkField';
import {SearchFilter} from '../../lists/SearchFilter';
import {TableColumn} from '../../lists/tableColumns';
import {InviteButton} from './InviteButton';

function renderStatus(member: StaffMember) {
  if (!member.isActive) {
    return <StatusChip label="staff.deactivated" tone="default" />;
  }
  return member.hasPassword ? (
    <StatusChip label="staff.active" tone="success" />
  ) : (
    <StatusChip label="staff.invited" tone="info" />
  );
}

export function MemberListPage() {
  return (
    <ListPage
      title="resources.staff.name"
      description="staff.listDescription"
      emptyMessage="common.noMatches"
      sort={{field: 'name', order: 'ASC'}}
      actions={<InviteButton />}
      filters={<SearchFilter />}
    >
      <TableColumn source="name" label="staff.name" field={RecordLinkField} />
      <TableColumn source="email" label="signIn.email" />
      <TableColumn
        source="role"
        label="staff.role"
        render={member => <Translate i18nKey={`values.role.${member.role}`} />}
      />
      <TableColumn<StaffMember> label="staff.status" render={renderStatus} />
      <TableColumn
        source="lastSignedInAt"
        label="staff.lastSignedInAt"
        field={JapanDateTimeField}
      />
    </ListPage>
  );
}
