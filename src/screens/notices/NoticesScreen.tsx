import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {QueryView} from '../../components/feedback/QueryView';
import {announceError} from '../../components/feedback/toast';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {useMarkAllRead} from '../../utils/hooks/notices/useMarkAllRead';
import {useNotices} from '../../utils/hooks/notices/useNotices';
import {NoticeCard} from './components/NoticeCard';

export function NoticesScreen() {
  const {t} = useTranslation();
  const query = useNotices();
  const markAllRead = useMarkAllRead();
  const {notices = [], unreadCount = 0} = query.data ?? {};
  const [newestNotice] = notices;

  return (
    <ListScreen
      hue="lime"
      header={<InnerHeader title={t('common.notices')} />}
      items={notices}
      getItemKey={notice => notice.id}
      renderItem={notice => <NoticeCard notice={notice} />}
      onRefresh={query.refetch}
      listFooter={
        query.hasNextPage ? (
          <PillButton
            variant="tonal"
            label={t('notices.showOlder')}
            isBusy={query.isFetchingNextPage}
            onPress={() =>
              query.fetchNextPage({throwOnError: true}).catch(announceError)
            }
          />
        ) : null
      }
    >
      {newestNotice && unreadCount > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="strong">
            {t('notices.unreadCount', {unreadCount})}
          </AppText>
          <PillButton
            variant="outline"
            label={t('notices.markAllRead')}
            isBusy={markAllRead.isPending}
            onPress={() => markAllRead.mutate(newestNotice.publishedAt)}
          />
        </View>
      )}
      <QueryView
        query={query}
        emptyState={{
          isEmpty: () => !newestNotice,
          icon: Notification,
          title: t('notices.empty.title'),
          message: t('notices.empty.message'),
        }}
      />
    </ListScreen>
  );
}
