import type {DrawDetail, Entrant} from '@michikusa/core/contract/staff/draws';
import {FilterLiveForm, Translate} from 'react-admin';
import {SectionCard} from '../../components/SectionCard';
import {StatusChip} from '../../components/StatusChip';
import {PagedList} from '../../lists/PagedList';
import {PagedTable} from '../../lists/PagedTable';
import {SearchFilter} from '../../lists/SearchFilter';
import {TableColumn} from '../../lists/tableColumns';
import {PrizeStatusChip} from './statusChips';

function renderResult({result, isEligible, prizeStatus}: Entrant) {
  if (!isEligible && result !== 'refunded') {
    return <StatusChip label="draws.ineligible" tone="error" />;
  }
  return (
    <Translate i18nKey={`draws.results.${prizeStatus ? 'won' : result}`} />
  );
}

export function EntrantsCard({draw}: {draw: DrawDetail}) {
  const isDrawn = draw.status === 'drawn';
  return (
    <SectionCard title="draws.entrants" description="draws.entrantsDescription">
      <PagedList
        // The list reads `sort` only when it mounts.
        key={draw.status}
        resource="entrants"
        filter={{rewardId: draw.id}}
        sort={{field: isDrawn ? 'drawPosition' : 'id', order: 'ASC'}}
        disableSyncWithLocation
      >
        <FilterLiveForm>
          <SearchFilter label="draws.searchEntrants" />
        </FilterLiveForm>
        <PagedTable emptyMessage="draws.noEntrants">
          {isDrawn && (
            <TableColumn source="drawPosition" label="draws.position" />
          )}
          <TableColumn source="id" label="draws.entryNumber" />
          <TableColumn source="tickets" label="draws.tickets" />
          <TableColumn<Entrant> label="draws.result" render={renderResult} />
          {isDrawn && (
            <TableColumn<Entrant>
              label="draws.delivery"
              render={({prizeStatus}) =>
                prizeStatus && <PrizeStatusChip status={prizeStatus} />
              }
            />
          )}
        </PagedTable>
      </PagedList>
    </SectionCard>
  );
}
