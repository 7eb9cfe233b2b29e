import {REWARD_STATUSES} from '@michikusa/core/contract/rewards';
import type {DrawListItem} from '@michikusa/core/contract/staff/draws';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {JapanDateTimeField} from '../../lists/JapanDateTimeField';
import {ListPage} from '../../lists/ListPage';
import {RecordLinkField} from '../../lists/RecordLinkField';
import {SearchFilter} from '../../lists/SearchFilter';
import {NumberColumn, TableColumn} from '../../lists/tableColumns';
import {DrawStatusChip} from './statusChips';

const STATUS_CHOICES = REWARD_STATUSES.map(id => ({
  id,
  name: `publishing.reward.statuses.${id}`,
}));

export function DrawListPage() {
  return (
    <ListPage
      title="resources.draws.name"
      description="draws.listDescription"
      emptyMessage="draws.empty"
      sort={{field: 'priority', order: 'ASC'}}
      filters={
        <>
          <SearchFilter />
          <ChoiceInput
            source="status"
            label="draws.status"
            choices={STATUS_CHOICES}
            emptyLabel="common.all"
          />
        </>
      }
    >
      <TableColumn source="title" label="draws.reward">
        <RecordLinkField source="title" page="show" />
      </TableColumn>
      <TableColumn<DrawListItem>
        source="priority"
        label="draws.status"
        render={draw => <DrawStatusChip status={draw.status} />}
      />
      <TableColumn
        source="drawAt"
        label="fields.drawAt"
        field={JapanDateTimeField}
      />
      <NumberColumn source="entrantCount" label="draws.entrantCount" />
      <NumberColumn source="ticketCount" label="draws.tickets" disableSort />
      <NumberColumn
        source="winnerCount"
        label="fields.winnerCount"
        disableSort
      />
    </ListPage>
  );
}
