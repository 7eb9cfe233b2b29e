import {useTranslate} from 'react-admin';
import {useFormatters} from '../../i18n/useFormatters';

export function useFigureFormatter() {
  const translate = useTranslate();
  const {formatAmount} = useFormatters();
  return (figure: number | null = null) =>
    figure === null ? translate('reports.hidden') : formatAmount(figure);
}
