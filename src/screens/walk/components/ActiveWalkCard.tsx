import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useActiveWalk} from '../../../utils/hooks/courses/useActiveWalk';
import {WalkGuidance} from './WalkGuidance';

export function ActiveWalkCard() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const walk = useActiveWalk();
  if (!walk) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('ActiveWalk')}>
      <Glow hue="green" />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="label" tone="green">
            {walk.phase === 'tracking'
              ? t('walk.active.title')
              : t(`walk.result.${walk.phase}.title`)}
          </AppText>
          <AppText variant="heading">{walk.title}</AppText>
        </View>
        <AppIcon icon={ArrowRight2} size={20} />
      </View>
      {walk.phase === 'tracking' && <WalkGuidance walk={walk} />}
    </Card>
  );
}
