import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_SHADOW} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useHome} from '../../utils/hooks/home/useHome';
import {AppText} from '../AppText';
import {BrandMark} from '../art/BrandMark';
import {RoundButton} from '../buttons/RoundButton';
import {PAGE_COLUMN_CLASS} from './ScreenFrame';

export function MainHeader({title}: {title: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const unreadCount = useHome().data?.unreadNoticeCount ?? 0;
  return (
    <View
      className="z-10 rounded-b-4xl bg-surface/70 dark:bg-surface-dark/70"
      style={[CARD_SHADOW, {paddingTop: insets.top}]}
    >
      <View className={`flex-row items-center gap-3 py-3 ${PAGE_COLUMN_CLASS}`}>
        <BrandMark size={40} />
        <AppText variant="header" role="heading" className="flex-1">
          {title}
        </AppText>
        <RoundButton
          icon={Notification}
          badgeCount={unreadCount}
          accessibilityLabel={
            unreadCount > 0
              ? t('common.unreadNotices', {count: unreadCount})
              : t('common.notices')
          }
          onPress={() => navigation.navigate('Notices')}
        />
      </View>
    </View>
  );
}
