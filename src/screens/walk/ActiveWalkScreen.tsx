import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {StateMessage} from '../../components/feedback/StateMessage';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useActiveWalk} from '../../utils/hooks/courses/useActiveWalk';
import {useWalkTracker} from '../../utils/hooks/courses/useWalkTracker';
import {TrackingView} from './components/TrackingView';
import {WalkResult} from './components/WalkResult';

export function ActiveWalkScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {dismissResult} = useWalkTracker();
  const walk = useActiveWalk();

  useEffect(
    () => navigation.addListener('beforeRemove', dismissResult),
    [navigation, dismissResult],
  );

  if (walk?.phase === 'tracking') {
    return <TrackingView walk={walk} />;
  }
  return (
    <Screen
      hue="green"
      header={<InnerHeader title={t('walk.courses.title')} />}
      footer={
        walk ? (
          <PillButton
            label={t('walk.result.goHome')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
          />
        ) : (
          <PillButton
            label={t('walk.active.none.action')}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Walk',
                params: {section: 'courses'},
              })
            }
          />
        )
      }
    >
      {walk && (
        <AppText variant="title" role="heading" className="text-center">
          {walk.title}
        </AppText>
      )}
      <View className="grow justify-center">
        {walk ? (
          <WalkResult walk={walk} />
        ) : (
          <StateMessage
            icon={Routing}
            hue="green"
            title={t('walk.active.none.title')}
            message={t('walk.active.none.message')}
          />
        )}
      </View>
    </Screen>
  );
}
