import {calculateTickets} from '@michikusa/core/rules/tickets';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceGroup} from '../../../components/form/ChoiceGroup';
import {FormField} from '../../../components/form/FormField';
import {listDonationPresets} from '../../../utils/helpers/amountPresets';
import type {AmountForm} from '../../../utils/hooks/donations/useAmountForm';
import {TicketPreview} from './TicketPreview';

interface DonationAmountFieldsProps {
  form: AmountForm;
  balance: number;
}

export function DonationAmountFields({
  form,
  balance,
}: DonationAmountFieldsProps) {
  const {t} = useTranslation();
  const {control, amount, isOverMax, setAmount} = form;
  return (
    <>
      <View className="gap-2">
        <FormField
          control={control}
          name="amount"
          label={t('give.amount.label')}
          hint={t('give.amount.available', {count: balance})}
          invalidMessage={t(
            isOverMax ? 'give.amount.overBalance' : 'give.amount.invalid',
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
  );
}
