import type {DrawDetail, Entrant} from '@michikusa/core/contract/staff/draws';
import {DEFAULT_PAGE_SIZE} from '@michikusa/core/contract/staff/lists';
import {DataTable, FilterLiveForm, ListBase, Translate} from 'react-admin';
import {SectionCard} from '../../components/SectionCard';
import {StatusChip} from '../../components/StatusChip';
import {PagedTable} from '../../lists/PagedTable';
import {SearchFilter} from '../../lists/SearchFilter';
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
      <ListBase
        // The list reads `sort` only when it mounts.
        key={draw.status}
        resource="entrants"
        filter={{rewardId: draw.id}}
        sort={{field: isDrawn ? 'drawPosition' : 'id', order: 'ASC'}}
        perPage={DEFAULT_PAGE_SIZE}
        storeKey={false}
        disableSyncWithLocation
      >
        <FilterLiveForm>
          <SearchFilter label="draws.searchEntrants" />
        </FilterLiveForm>
        <PagedTable emptyMessage="draws.noEntrants">
          {isDrawn && (
            <DataTable.Col source="drawPosition" label="draws.position" />
          )}
          <DataTable.Col source="id" label="draws.entryNumber" />
          <DataTable.Col source="tickets" label="draws.tickets" />
          <DataTable.Col<Entrant> label="draws.result" render={renderResult} />
          {isDrawn && (
            <DataTable.Col<Entrant>
              label="draws.delivery"
              render={({prizeStatus}) =>
                prizeStatus && <PrizeStatusChip status={prizeStatus} />
              }
            />
          )}
        </PagedTable>
      </ListBase>
    </SectionCard>
  );
}
