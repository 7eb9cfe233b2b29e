import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusTile, TileGrid} from '../../../components/cards/StatusTile';
import {Section} from '../../../components/layout/Section';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {formatInteger, formatKilometers} from '../../../utils/helpers/numbers';
import type {CurrentActivity} from '../../../utils/hooks/home/useCurrentActivity';

const PERIODS = ['today', 'month'] as const;

export function ActivityTiles({activity}: {activity: CurrentActivity}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section
      title={t('home.records')}
      onShowAll={() => navigation.navigate('StepHistory')}
    >
      <TileGrid>
        {PERIODS.map(period => (
          <Fragment key={period}>
            <StatusTile
              icon={Routing}
              hue="sky"
              label={t(`home.${period}.distance`)}
              value={formatKilometers(activity[period].distanceM)}
              unit={t('common.units.km')}
            />
            <StatusTile
              icon={Flash}
              hue="orange"
              label={t(`home.${period}.kcal`)}
              value={formatInteger(activity[period].kcal)}
              unit={t('common.units.kcal')}
            />
          </Fragment>
        ))}
      </TileGrid>
    </Section>
  );
}
