import type {Account} from '@michikusa/core/contract/profile';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import User from 'iconsax-react-nativejs/dist/esm/User';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {IconDisc} from '../../../components/IconDisc';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';

export function ProfileCard({account}: {account: Account}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormat();
  const joinDate = formatDate(toJapanDate(new Date(account.createdAt)));
  return (
    <Card
      className="flex-row flex-wrap items-center gap-4"
      onPress={() => navigation.navigate('ProfileEdit')}
    >
      <Glow hue="lime" origin="bottomLeft" />
      <IconDisc icon={User} hue="sky" size={64} />
      <View className="shrink grow basis-[8rem] flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="title">{account.profile?.nickname}</AppText>
          <AppText variant="caption" tone="secondary">
            {t('settings.me.memberSince', {date: joinDate})}
          </AppText>
        </View>
        <AppIcon icon={ArrowRight2} tone="secondary" size={20} />
      </View>
    </Card>
  );
}
