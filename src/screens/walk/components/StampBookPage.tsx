import type {RallySpot} from '@michikusa/core/contract/events';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {StampMark} from './StampMark';

interface StampBookPageProps {
  spots: RallySpot[];
  /** The index in the rally of the page's first spot. */
  firstSpotIndex: number;
}

export function StampBookPage({spots, firstSpotIndex}: StampBookPageProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  return (
    <Card className="flex-row flex-wrap gap-x-2 gap-y-5">
      <Glow hue="yellow" origin="bottomLeft" />
      {spots.map(({id, name, stampedOn}, index) => (
        <View
          key={id}
          accessible
          className="min-w-[45%] shrink grow basis-[7rem] gap-1"
        >
          <StampMark
            spotIndex={firstSpotIndex + index}
            isStamped={stampedOn !== null}
            size={116}
          />
          <AppText variant="strong" className="text-center">
            {name}
          </AppText>
          <AppText variant="caption" tone="secondary" className="text-center">
            {stampedOn === null
              ? t('walk.rally.notStamped')
              : formatDate(stampedOn)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
