import {useTranslation} from 'react-i18next';
import {Figure} from '../../../components/Figure';
import {formatInteger} from '../../../utils/helpers/numbers';

export function EarnedPoints({points}: {points: number}) {
  const {t} = useTranslation();
  if (points === 0) {
    return null;
  }
  return (
    <Figure
      variant="display"
      tone="green"
      className="text-center"
      value={`+${formatInteger(points)}`}
      unit={t('give.units.points', {count: points})}
    />
  );
}
