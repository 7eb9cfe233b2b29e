import type {CityEvent} from '@michikusa/core/contract/events';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {StampMark} from './StampMark';
import {StampProgress} from './StampProgress';

const PREVIEW_STAMP_COUNT = 8;

export function StampBookCard({rally}: {rally: CityEvent}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('StampBook', {id: rally.id})}>
      <Glow hue="orange" />
      <View className="flex-row items-center gap-3">
        <AppText variant="heading" className="flex-1">
          {t('walk.rally.book')}
        </AppText>
        <AppIcon icon={ArrowRight2} size={20} />
      </View>
      <View className="flex-row flex-wrap gap-y-2">
        {rally.spots.slice(0, PREVIEW_STAMP_COUNT).map((spot, index) => (
          <View key={spot.id} className="w-1/4">
            <StampMark
              spotIndex={index}
              isStamped={spot.stampedOn !== null}
              size={58}
            />
          </View>
        ))}
      </View>
      <StampProgress rally={rally} />
    </Card>
  );
}
