import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {createDonationRequest} from '../../services/spendingRequests';
import {combineQueries} from '../../utils/helpers/combineQueries';
import {useAmountForm} from '../../utils/hooks/donations/useAmountForm';
import {usePendingRequest} from '../../utils/hooks/donations/usePendingRequest';
import {useBalance} from '../../utils/hooks/points/useBalance';
import {usePointSummary} from '../../utils/hooks/points/usePointSummary';
import {useSchools} from '../../utils/hooks/schools/useSchools';
import {DonationAmountFields} from './components/DonationAmountFields';
import {EarningGuideButton} from './components/EarningGuideButton';
import {PendingRequestBanner} from './components/PendingRequestBanner';
import {ReviewButton} from './components/ReviewButton';
import {SchoolRow} from './components/SchoolRow';

export function DonationAmountScreen({route}: ScreenProps<'DonationAmount'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {schoolId} = route.params;
  const schoolsQuery = useSchools();
  const summaryQuery = usePointSummary();
  const balance = useBalance() ?? 0;
  const form = useAmountForm(balance);
  const hasPendingRequest = usePendingRequest() !== undefined;
  const school =
    schoolId === null
      ? null
      : schoolsQuery.data?.find(({id}) => id === schoolId);
  // A pending donation may have been deducted already, so the balance is unknown until it is resolved.
  const isFormShown = school !== undefined && !hasPendingRequest;

  const changeSchoolButton = (
    <PillButton
      variant="tonal"
      label={t('give.amount.change')}
      accessibilityLabel={t('give.amount.changeSchool')}
      onPress={() => navigation.popTo('Donate', {schoolId: undefined})}
    />
  );

  return (
    <Screen
      hue="violet"
      header={<InnerHeader title={t('give.amount.title')} />}
      footer={
        isFormShown &&
        balance > 0 && (
          <ReviewButton
            amount={form.amount}
            createRequest={points => createDonationRequest(school, points)}
          />
        )
      }
    >
      <PendingRequestBanner />
      {school === undefined && (
        <QueryView query={combineQueries([schoolsQuery, summaryQuery])}>
          {() => (
            <Banner hue="orange" message={t('errors.school_unavailable')}>
              {changeSchoolButton}
            </Banner>
          )}
        </QueryView>
      )}
      {isFormShown && (
        <QueryView
          query={summaryQuery}
          emptyState={{
            isEmpty: () => balance === 0,
            icon: Coin,
            hue: 'violet',
            title: t('give.amount.noPoints'),
            message: t('give.wallet.empty'),
            children: <EarningGuideButton />,
          }}
        >
          {() => (
            <>
              <Card>
                <SchoolRow school={school} trailing={changeSchoolButton} />
              </Card>
              <DonationAmountFields form={form} balance={balance} />
            </>
          )}
        </QueryView>
      )}
      <DiscardGuard isDirty={form.hasTypedText && !hasPendingRequest} />
    </Screen>
  );
}
