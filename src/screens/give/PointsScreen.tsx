import type {LedgerFilter} from '@michikusa/core/contract/points';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PillButton} from '../../components/buttons/PillButton';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {refreshQueries} from '../../runtime/queryClient';
import type {LedgerDay} from '../../utils/helpers/ledgerDays';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {useLedger} from '../../utils/hooks/points/useLedger';
import {LedgerDayCard} from './components/LedgerDayCard';
import {LedgerHeader} from './components/LedgerHeader';

function renderDayCard(day: LedgerDay) {
  return <LedgerDayCard day={day} />;
}

export function PointsScreen() {
  const {t} = useTranslation();
  const {queryClient} = useRuntime();
  const [filter, setFilter] = useState<LedgerFilter>('all');
  const ledgerQuery = useLedger(filter);
  const {hasNextPage, isFetching, isFetchNextPageError, fetchNextPage} =
    ledgerQuery;
  // Starting the footer's animation in the same task as the list's render would stall a scroll.
  const isFooterBusy = useDeferredValue(isFetching);

  function handleEndReached() {
    if (hasNextPage && !isFetching && !isFetchNextPageError) {
      void fetchNextPage();
    }
  }

  return (
    <ListScreen
      hue="violet"
      header={<InnerHeader title={t('give.ledger.title')} />}
      onRefresh={() => refreshQueries(queryClient)}
      items={ledgerQuery.data}
      getItemKey={day => day.key}
      renderItem={renderDayCard}
      initialRowCount={3}
      rowsPerBatch={1}
      onEndReached={handleEndReached}
      listFooter={
        hasNextPage ? (
          <View className="gap-3">
            <ErrorBanner
              error={isFetchNextPageError ? ledgerQuery.error : null}
            />
            <PillButton
              variant="tonal"
              label={t('give.ledger.loadMore')}
              isBusy={isFooterBusy}
              onPress={fetchNextPage}
            />
          </View>
        ) : null
      }
    >
      <LedgerHeader filter={filter} onSelectFilter={setFilter} />
      <QueryView
        query={ledgerQuery}
        emptyState={{
          isEmpty: days => days.length === 0,
          icon: ReceiptText,
          hue: 'violet',
          title: t('give.ledger.emptyTitle'),
          message: t(`give.ledger.empty.${filter}`),
        }}
      />
    </ListScreen>
  );
}
