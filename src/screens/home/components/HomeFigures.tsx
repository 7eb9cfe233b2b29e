import {memo} from 'react';
import {Deferred} from '../../../components/layout/Deferred';
import {useCurrentActivity} from '../../../utils/hooks/home/useCurrentActivity';
import type {CachedHome} from '../../../utils/hooks/home/useHome';
import {SyncNotices} from '../../records/components/SyncNotices';
import {ActivityTiles} from './ActivityTiles';
import {BalanceStrip} from './BalanceStrip';
import {ConnectHealthCard} from './ConnectHealthCard';
import {ExpiryBanner} from './ExpiryBanner';
import {TodayCard} from './TodayCard';

export const HomeFigures = memo(function HomeFigures({
  home,
}: {
  home: CachedHome;
}) {
  const activity = useCurrentActivity(home);
  return (
    <>
      <ExpiryBanner
        date={activity.date}
        balance={home.balance}
        expiresOn={home.expiresOn}
      />
      <ConnectHealthCard />
      <SyncNotices />
      <TodayCard activity={activity} dailyGoal={home.dailyGoal} />
      <BalanceStrip summary={home} date={activity.date} />
      <Deferred>
        <ActivityTiles activity={activity} />
      </Deferred>
    </>
  );
});
