import {getFiscalYear} from '@michikusa/core/rules/calendar';
import Lovely from 'iconsax-react-nativejs/dist/esm/Lovely';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/buttons/PillButton';
import {QueryView} from '../../components/feedback/QueryView';
import {announceError} from '../../components/feedback/toast';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {Section} from '../../components/layout/Section';
import {TopTabs} from '../../components/TopTabs';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {refreshQueries} from '../../runtime/queryClient';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {useToday} from '../../utils/hooks/common/useToday';
import {useDonationHistory} from '../../utils/hooks/impact/useDonationHistory';
import {useGivingYears} from '../../utils/hooks/impact/useGivingYears';
import {DonationCard} from './components/DonationCard';
import {GivingSummary} from './components/GivingSummary';

export function MyGivingScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {queryClient} = useRuntime();
  const [selectedTab, setSelectedTab] = useState<string>();
  const yearsQuery = useGivingYears();
  const years = yearsQuery.data ?? [];
  const year =
    years.find(({fiscalYear}) => String(fiscalYear) === selectedTab) ??
    years[0];
  const currentFiscalYear = getFiscalYear(useToday());
  // The newest year is usually the current one, so its donations load in parallel with the years.
  const historyQuery = useDonationHistory(
    yearsQuery.data ? year?.fiscalYear : currentFiscalYear,
  );

  return (
    <ListScreen
      hue="violet"
      header={<InnerHeader title={t('give.menu.myGiving')} />}
      items={historyQuery.data}
      getItemKey={donation => donation.id}
      renderItem={donation => (
        <DonationCard donation={donation} isSettled={year?.isSettled} />
      )}
      initialRowCount={2}
      onRefresh={() => refreshQueries(queryClient)}
      listFooter={
        historyQuery.hasNextPage ? (
          <PillButton
            variant="tonal"
            label={t('impact.giving.showOlder')}
            isBusy={historyQuery.isFetchingNextPage}
            onPress={() =>
              historyQuery
                .fetchNextPage({throwOnError: true})
                .catch(announceError)
            }
          />
        ) : null
      }
    >
      <QueryView
        query={yearsQuery}
        emptyState={{
          isEmpty: () => !year,
          icon: Lovely,
          hue: 'violet',
          title: t('impact.giving.emptyTitle'),
          message: t('impact.giving.emptyMessage'),
          children: (
            <PillButton
              label={t('impact.giving.browse')}
              onPress={() => navigation.navigate('Schools')}
            />
          ),
        }}
      />
      {year && (
        <>
          {years.length > 1 && (
            <TopTabs
              tabs={years.map(({fiscalYear}) => ({
                value: String(fiscalYear),
                label: t('impact.fiscalYear', {fiscalYear}),
              }))}
              selectedValue={String(year.fiscalYear)}
              onSelect={setSelectedTab}
            />
          )}
          <GivingSummary year={year} />
          <Section title={t('impact.giving.history')}>
            {!historyQuery.data && <QueryView query={historyQuery} />}
          </Section>
        </>
      )}
    </ListScreen>
  );
}
