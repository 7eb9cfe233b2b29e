import {PRIZE_STATUSES} from '@michikusa/core/contract/draws';
import type {
  DrawListItem,
  StaffPrize,
} from '@michikusa/core/contract/staff/draws';
import {MAX_PAGE_SIZE} from '@michikusa/core/contract/staff/lists';
import {Stack, Typography} from '@mui/material';
import {useState} from 'react';
import {useGetList, useTranslate} from 'react-admin';
import {StatusChip} from '../../components/StatusChip';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {useFormatters} from '../../i18n/useFormatters';
import {ListPage} from '../../lists/ListPage';
import {SearchFilter} from '../../lists/SearchFilter';
import {TableColumn} from '../../lists/tableColumns';
import {AddressDialog} from './AddressDialog';
import {DispatchListButton} from './DispatchListButton';
import {PrizeActions} from './PrizeActions';
import {
  DispatchSelectedButton,
  PrizeCheckbox,
  SelectAllCheckbox,
} from './prizeSelection';
import {PrizeStatusChip} from './statusChips';

const STATUS_CHOICES = PRIZE_STATUSES.map(id => ({
  id,
  name: `prizes.statuses.${id}`,
}));

function PrizeFilters() {
  const {data: draws = []} = useGetList<DrawListItem>('draws', {
    filter: {status: 'drawn'},
    sort: {field: 'drawAt', order: 'DESC'},
    pagination: {page: 1, perPage: MAX_PAGE_SIZE},
  });
  return (
    <>
      <SearchFilter label="prizes.search" />
      <ChoiceInput
        source="rewardId"
        label="draws.reward"
        choices={draws.map(({id, title}) => ({id, name: title}))}
        emptyLabel="common.all"
      />
      <ChoiceInput
        source="status"
        label="draws.status"
        choices={STATUS_CHOICES}
        emptyLabel="common.all"
      />
    </>
  );
}

function getProgressNote(prize: StaffPrize): string {
  switch (prize.status) {
    case 'unclaimed':
      return prize.isNotified ? 'notified' : 'notNotified';
    case 'claimed':
      if (prize.accountStatus === 'deleted') {
        return 'deletedAfterDisclosure';
      }
      return prize.isAddressLocked ? 'exported' : 'notExported';
    case 'dispatched':
      return prize.hasAddress ? 'dispatched' : 'addressErased';
    case 'forfeited':
      return prize.accountStatus === 'deleted' ? 'accountDeleted' : 'expired';
  }
}

function PrizeProgress({prize}: {prize: StaffPrize}) {
  const translate = useTranslate();
  const {formatDate} = useFormatters();
  const date = formatDate(
    prize.dispatchedAt ?? prize.claimedAt ?? prize.lastClaimDate,
  );
  return (
    <Stack alignItems="start" gap={0.5}>
      <PrizeStatusChip status={prize.status} />
      {prize.accountStatus === 'suspended' && (
        <StatusChip label="prizes.suspended" tone="error" />
      )}
      <Typography variant="body2" color="textSecondary">
        {translate(`prizes.notes.${getProgressNote(prize)}`, {date})}
      </Typography>
    </Stack>
  );
}

export function PrizeListPage() {
  const [openPrize, setOpenPrize] = useState<StaffPrize | null>(null);
  return (
    <>
      <ListPage
        title="resources.prizes.name"
        description="prizes.listDescription"
        emptyMessage="prizes.empty"
        sort={{field: 'priority', order: 'ASC'}}
        filters={<PrizeFilters />}
        actions={
          <>
            <DispatchListButton />
            <DispatchSelectedButton />
          </>
        }
      >
        <TableColumn<StaffPrize>
          label={<SelectAllCheckbox />}
          padding="checkbox"
          render={prize => <PrizeCheckbox prize={prize} />}
        />
        <TableColumn source="title" label="draws.reward" sx={{minWidth: 180}} />
        <TableColumn source="entryNumber" label="draws.entryNumber" />
        <TableColumn<StaffPrize>
          source="priority"
          label="draws.status"
          render={prize => <PrizeProgress prize={prize} />}
        />
        <TableColumn<StaffPrize>
          label="prizes.delivery"
          render={prize => (
            <PrizeActions
              prize={prize}
              onShowAddress={() => setOpenPrize(prize)}
            />
          )}
        />
      </ListPage>
      {openPrize && (
        <AddressDialog prize={openPrize} onClose={() => setOpenPrize(null)} />
      )}
    </>
  );
}
