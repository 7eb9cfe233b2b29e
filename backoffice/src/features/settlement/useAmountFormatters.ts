import {useTranslate} from 'react-admin';
import {useFormatters} from '../../i18n/useFormatters';

export function useAmountFormatters() {
  const translate = useTranslate();
  const {formatAmount} = useFormatters();
  return {
    formatAmount,
    formatYen: (yen: number | null) =>
      yen === null
        ? translate('settlement.notSet')
        : translate('settlement.yen', {amount: formatAmount(yen)}),
    formatPoints: (points: number) =>
      translate('settlement.points', {amount: formatAmount(points)}),
  };
}
