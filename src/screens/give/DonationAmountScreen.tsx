import {calculateTickets} from '@michikusa/core/rules/tickets';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {ChoiceGroup} from '../../components/form/ChoiceGroup';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {FormField} from '../../components/form/FormField';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {createDonationRequest} from '../../services/spendingRequests';
import {listDonationPresets} from '../../utils/helpers/amountPresets';
import {combineQueries} from '../../utils/helpers/combineQueries';
import {useAmountForm} from '../../utils/hooks/donations/useAmountForm';
import {useBalance} from '../../utils/hooks/points/useBalance';
import {usePointSummary} from '../../utils/hooks/points/usePointSummary';
import {useSchools} from '../../utils/hooks/schools/useSchools';
import {EarningGuideButton} from './components/EarningGuideButton';
import {PendingRequestBanner} from './components/PendingRequestBanner';
import {ReviewButton} from './components/ReviewButton';
import {SchoolRow} from './components/SchoolRow';
import {TicketPreview} from './components/TicketPreview';

export function DonationAmountScreen({route}: ScreenProps<'DonationAmount'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {schoolId} = route.params;
  const schoolsQuery = useSchools();
  const summaryQuery = usePointSummary();
  const balance = useBalance() ?? 0;
  const {control, amount, isOverMax, hasTypedText, setAmount} =
    useAmountForm(balance);
  const school =
    schoolId === null
      ? null
      : schoolsQuery.data?.find(({id}) => id === schoolId);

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
        school !== undefined &&
        balance > 0 && (
          <ReviewButton
            amount={amount}
            createRequest={points => createDonationRequest(school, points)}
          />
        )
      }
    >
      <PendingRequestBanner />
      {school === undefined ? (
        <QueryView query={combineQueries([schoolsQuery, summaryQuery])}>
          {() => (
            <Banner hue="orange" message={t('errors.school_unavailable')}>
              {changeSchoolButton}
            </Banner>
          )}
        </QueryView>
      ) : (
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
              <View className="gap-2">
                <FormField
                  control={control}
                  name="amount"
                  label={t('give.amount.label')}
                  hint={t('give.amount.available', {count: balance})}
                  invalidMessage={t(
                    isOverMax
                      ? 'give.amount.overBalance'
                      : 'give.amount.invalid',
                    {balance},
                  )}
                  unit={t('give.units.shortPoints')}
                  inputMode="numeric"
                />
                <TicketPreview points={amount} />
              </View>
              <ChoiceGroup
                isCompact
                accessibilityLabel={t('give.amount.presets')}
                choices={listDonationPresets(balance).map(points => ({
                  value: points,
                  label: t('common.shortPoints', {points}),
                  description:
                    points === balance
                      ? t('give.amount.all')
                      : t('give.amount.presetTickets', {
                          count: calculateTickets(points),
                        }),
                }))}
                selectedValue={amount}
                onSelect={setAmount}
              />
            </>
          )}
        </QueryView>
      )}
      <DiscardGuard isDirty={hasTypedText} />
    </Screen>
  );
}
