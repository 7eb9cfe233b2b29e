import {toJapanDate} from '@michikusa/core/rules/calendar';
import {MIN_DRAW_AGE} from '@michikusa/core/rules/eligibility';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {ChoiceGroup} from '../../components/form/ChoiceGroup';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {FormField} from '../../components/form/FormField';
import {OptionRow} from '../../components/form/OptionRow';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {createEntryRequest} from '../../services/spendingRequests';
import {listTicketPresets} from '../../utils/helpers/amountPresets';
import {combineQueries} from '../../utils/helpers/combineQueries';
import {getEntryBlockReason} from '../../utils/helpers/entryBlock';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {useAmountForm} from '../../utils/hooks/donations/useAmountForm';
import {usePointSummary} from '../../utils/hooks/points/usePointSummary';
import {useReward} from '../../utils/hooks/rewards/useReward';
import {EntryBlockBanner} from './components/EntryBlockBanner';
import {PendingRequestBanner} from './components/PendingRequestBanner';
import {ReviewButton} from './components/ReviewButton';
import {TicketBalanceRow} from './components/TicketBalanceRow';

export function RewardEntryScreen({route}: ScreenProps<'RewardEntry'>) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const rewardQuery = useReward(route.params.rewardId);
  const summaryQuery = usePointSummary();
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);
  const reward = rewardQuery.data;
  const tickets = summaryQuery.data?.tickets;
  const {control, amount, hasTypedText, setAmount} = useAmountForm(
    tickets ?? 0,
    '1',
  );
  const queryState = (
    <QueryView query={combineQueries([rewardQuery, summaryQuery])} />
  );
  const header = <InnerHeader title={t('give.entry.title')} />;

  if (!reward || tickets === undefined) {
    return (
      <Screen hue="violet" header={header}>
        {queryState}
      </Screen>
    );
  }

  const blockReason = getEntryBlockReason(reward, tickets);
  if (blockReason) {
    return (
      <Screen hue="violet" header={header}>
        <PendingRequestBanner />
        <EntryBlockBanner reason={blockReason} />
      </Screen>
    );
  }

  const needsAgeConfirmation = reward.eligibility === 'needsAgeConfirmation';
  return (
    <Screen
      hue="violet"
      header={header}
      footer={
        <ReviewButton
          amount={needsAgeConfirmation && !isAgeConfirmed ? undefined : amount}
          createRequest={ticketCount =>
            createEntryRequest(reward, ticketCount, isAgeConfirmed)
          }
        />
      }
    >
      <PendingRequestBanner />
      {queryState}
      <Card>
        <ListRow icon={Gift} hue="violet" title={reward.title} />
        <TicketBalanceRow tickets={tickets} />
      </Card>
      {needsAgeConfirmation && (
        <Banner
          hue="yellow"
          message={t('give.entry.ageExplanation', {age: MIN_DRAW_AGE})}
        >
          <OptionRow
            role="checkbox"
            label={t('give.entry.ageConfirmation', {
              age: MIN_DRAW_AGE,
              date: formatDate(toJapanDate(new Date(reward.drawAt))),
            })}
            isChecked={isAgeConfirmed}
            onPress={() => setIsAgeConfirmed(!isAgeConfirmed)}
          />
        </Banner>
      )}
      <View>
        <FormField
          control={control}
          name="amount"
          label={t('give.entry.label')}
          hint={t('give.entry.hint')}
          invalidMessage={t('give.entry.invalid', {tickets})}
          unit={t('give.units.tickets', {count: amount ?? 0})}
          inputMode="numeric"
          selectTextOnFocus
        />
        <ChoiceGroup
          isCompact
          accessibilityLabel={t('give.entry.presets')}
          choices={listTicketPresets(tickets).map(count => ({
            value: count,
            label: t('common.ticketCount', {count}),
            description: count === tickets ? t('give.amount.all') : undefined,
          }))}
          selectedValue={amount}
          onSelect={setAmount}
        />
      </View>
      <DiscardGuard isDirty={hasTypedText} />
    </Screen>
  );
}
