import type {NoticeSummary} from '@michikusa/core/contract/notices';
import type {AppRuntime} from '../runtime/appRuntime';
import type {AppStores} from '../store/appStores';

const MAX_KNOWN_NOTICES = 100;

/** Returns the new notices among `notices`, and records them at once so that no other check returns them. */
async function claimNewNotices(
  store: AppStores['notifiedNotices'],
  notices: NoticeSummary[],
): Promise<NoticeSummary[]> {
  const isFirstCheck = store.getState().knownNotices === null;
  const knownNotices = store.getState().knownNotices ?? [];
  // An old notice enters the first page when a newer one is withdrawn.
  const latestKnownTime = knownNotices[0]?.publishedAt ?? '';
  const newNotices = notices.filter(
    notice =>
      notice.publishedAt >= latestKnownTime &&
      !knownNotices.some(known => known.id === notice.id),
  );
  await store.saveState({
    knownNotices: [
      ...newNotices.map(({id, publishedAt}) => ({id, publishedAt})),
      ...knownNotices,
    ].slice(0, MAX_KNOWN_NOTICES),
  });
  return isFirstCheck ? [] : newNotices;
}

/**
 * Shows one notification for each unread notice published since this phone's first
 * check. Does nothing while signed out or while the server is unreachable.
 */
export async function notifyNewNotices({
  api,
  notifier,
  queryClient,
  stores,
}: Pick<
  AppRuntime,
  'api' | 'notifier' | 'queryClient' | 'stores'
>): Promise<void> {
  const {walkerId, hasProfile} = stores.session.getState();
  if (!walkerId || !hasProfile) {
    return;
  }
  const page = await api.notices.listNotices({query: {}}).catch(() => null);
  if (!page || stores.session.getState().walkerId !== walkerId) {
    return;
  }

  const newNotices = await claimNewNotices(
    stores.notifiedNotices,
    page.notices,
  );
  if (newNotices.length > 0) {
    void queryClient.invalidateQueries();
  }
  for (const notice of newNotices.filter(({isRead}) => !isRead).reverse()) {
    const collection = notice.isSchoolReport ? 'school-reports' : 'notices';
    await notifier.show(
      notice.title,
      notice.excerpt,
      `${collection}/${notice.id}`,
    );
  }
}
