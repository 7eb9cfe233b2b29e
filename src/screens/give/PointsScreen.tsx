import {
  LEDGER_FILTERS,
  type LedgerFilter,
} from '@michikusa/core/contract/points';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import LampOn from 'iconsax-react-nativejs/dist/esm/LampOn';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {QueryView} from '../../components/feedback/QueryView';
import {Figure} from '../../components/Figure';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {TopTabs} from '../../components/TopTabs';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {refreshQueries} from '../../runtime/queryClient';
import {groupEntriesByDate} from '../../utils/helpers/ledgerDays';
import {formatInteger} from '../../utils/helpers/numbers';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {useBalance} from '../../utils/hooks/points/useBalance';
import {useLedger} from '../../utils/hooks/points/useLedger';
import {LedgerRow} from './components/LedgerRow';

export function PointsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {queryClient} = useRuntime();
  const {formatDate} = useDateFormat();
  const [filter, setFilter] = useState<LedgerFilter>('all');
  const balance = useBalance();
  const ledgerQuery = useLedger(filter);
  const {hasNextPage, isFetching, isFetchNextPageError, fetchNextPage} =
    ledgerQuery;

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
      items={groupEntriesByDate(ledgerQuery.data ?? [])}
      getItemKey={day => day.key}
      renderItem={day => (
        <Card>
          <AppText variant="label" tone="secondary" role="heading">
            {formatDate(day.date)}
          </AppText>
          {day.entries.map(entry => (
            <LedgerRow key={entry.id} entry={entry} />
          ))}
        </Card>
      )}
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
              isBusy={isFetching}
              onPress={fetchNextPage}
            />
          </View>
        ) : null
      }
    >
      <Card>
        {balance !== undefined && (
          <ListRow
            icon={Coin}
            hue="violet"
            title={t('give.wallet.balance')}
            trailing={
              <Figure
                value={formatInteger(balance)}
                unit={t('give.units.shortPoints')}
              />
            }
          />
        )}
        <ListRow
          icon={LampOn}
          title={t('give.earning.title')}
          onPress={() => navigation.navigate('EarningGuide')}
        />
      </Card>
      <TopTabs
        tabs={LEDGER_FILTERS.map(value => ({
          value,
          label: t(`give.ledger.filters.${value}`),
        }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <QueryView
        query={ledgerQuery}
        emptyState={{
          isEmpty: entries => entries.length === 0,
          icon: ReceiptText,
          hue: 'violet',
          title: t('give.ledger.emptyTitle'),
          message: t(`give.ledger.empty.${filter}`),
        }}
      />
    </ListScreen>
  );
}
