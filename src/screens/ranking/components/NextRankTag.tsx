import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import TrendUp from 'iconsax-react-nativejs/dist/esm/TrendUp';
import {useTranslation} from 'react-i18next';
import {Tag} from '../../../components/Tag';

export function NextRankTag({
  stepsToNextRank,
}: {
  stepsToNextRank: number | null;
}) {
  const {t} = useTranslation();
  if (stepsToNextRank === null) {
    return <Tag hue="yellow" icon={Cup} label={t('ranking.own.first')} />;
  }
  return (
    <Tag
      hue="lime"
      icon={TrendUp}
      label={t('ranking.own.toNextRank', {count: stepsToNextRank})}
    />
  );
}
