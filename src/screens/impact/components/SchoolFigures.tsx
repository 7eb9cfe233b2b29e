import type {SchoolPage} from '@michikusa/core/contract/impact';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import People from 'iconsax-react-nativejs/dist/esm/People';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {StatusTile, TileGrid} from '../../../components/cards/StatusTile';
import {Figure} from '../../../components/Figure';
import {formatInteger} from '../../../utils/helpers/numbers';
import {DetailRow} from '../../give/components/DetailRow';
import {TargetProgress} from './TargetProgress';

export function SchoolFigures({school}: {school: SchoolPage}) {
  const {t} = useTranslation();
  const {fiscalYear, targetYen, supporterCount, pointsPerYen} = school;
  return (
    <>
      <Card>
        <Glow hue="violet" />
        <View accessible>
          <AppText variant="strong" tone="secondary">
            {t('impact.school.estimate', {fiscalYear})}
          </AppText>
          <Figure
            variant="display"
            value={formatInteger(school.estimatedYen)}
            unit={t('impact.units.yen')}
          />
        </View>
        <TargetProgress school={school} />
        {targetYen !== null && (
          <DetailRow
            label={t('impact.target.title')}
            value={t('impact.yen', {yen: targetYen})}
          />
        )}
        <DetailRow
          label={t('impact.school.points')}
          value={t('common.pointCount', {count: school.points})}
        />
        <AppText variant="caption" tone="secondary">
          {t('impact.school.estimateNote', {count: pointsPerYen})}
        </AppText>
        {school.isOverBudget && (
          <AppText variant="caption" tone="secondary">
            {t('impact.school.overBudget')}
          </AppText>
        )}
      </Card>
      <TileGrid>
        <StatusTile
          icon={People}
          hue="sky"
          label={t('impact.school.supporters')}
          value={formatInteger(supporterCount)}
          unit={t('impact.units.people', {count: supporterCount})}
        />
        <StatusTile
          icon={Heart}
          hue="red"
          label={t('impact.school.ownPoints')}
          value={formatInteger(school.ownPoints)}
          unit={t('give.units.shortPoints')}
        />
      </TileGrid>
    </>
  );
}
