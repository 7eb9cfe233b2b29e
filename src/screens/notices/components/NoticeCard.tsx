import type {NoticeSummary} from '@michikusa/core/contract/notices';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {CoverImage} from '../../../components/CoverImage';
import {Tag} from '../../../components/Tag';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';

export function NoticeCard({notice}: {notice: NoticeSummary}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormat();
  return (
    <Card
      className="gap-2"
      onPress={() =>
        navigation.navigate(notice.isSchoolReport ? 'SchoolReport' : 'Notice', {
          id: notice.id,
        })
      }
    >
      {notice.imageUrl !== null && (
        <CoverImage
          imageUrl={notice.imageUrl}
          icon={Notification}
          hue="lime"
          className="mb-1 aspect-[5/2] w-full rounded-2xl"
        />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {!notice.isRead && <Tag hue="red" label={t('notices.unread')} />}
        <AppText variant="caption" tone="secondary" className="shrink">
          {formatDate(toJapanDate(new Date(notice.publishedAt)))}
        </AppText>
      </View>
      <AppText variant="heading">{notice.title}</AppText>
      <AppText tone="secondary" numberOfLines={2}>
        {notice.excerpt}
      </AppText>
    </Card>
  );
}
