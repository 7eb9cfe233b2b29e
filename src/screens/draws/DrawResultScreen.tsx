import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useDrawResult} from '../../utils/hooks/draws/useDrawResult';
import {ClaimDeadline} from './components/ClaimDeadline';
import {DeliveryCard} from './components/DeliveryCard';
import {DrawnEntryCard} from './components/DrawnEntryCard';
import {OutcomeHeadline} from './components/OutcomeHeadline';
import {PrizeProgress} from './components/PrizeProgress';
import {getDrawOutcome, isWinningOutcome} from './drawOutcome';

export function DrawResultScreen({route}: ScreenProps<'DrawResult'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {rewardId} = route.params;
  const resultQuery = useDrawResult(rewardId);
  const prize = resultQuery.data?.prize;
  const isWinner =
    resultQuery.data && isWinningOutcome(getDrawOutcome(resultQuery.data));

  function renderMainAction() {
    if (prize?.status === 'unclaimed') {
      return (
        <PillButton
          label={t('draws.claim.start')}
          onPress={() => navigation.navigate('PrizeClaim', {rewardId})}
        />
      );
    }
    return (
      isWinner === false && (
        <PillButton
          label={t('draws.result.otherRewards')}
          onPress={() => navigation.popTo('Rewards')}
        />
      )
    );
  }

  return (
    <Screen
      hue={isWinner ? 'yellow' : 'violet'}
      header={<InnerHeader title={t('draws.result.title')} />}
      onRefresh={resultQuery.refetch}
      footer={renderMainAction()}
    >
      <QueryView query={resultQuery}>
        {result => (
          <>
            <OutcomeHeadline result={result} />
            {prize?.status === 'unclaimed' && (
              <ClaimDeadline lastClaimDate={prize.lastClaimDate} />
            )}
            {prize && prize.claimedAt !== null && (
              <PrizeProgress prize={prize} />
            )}
            {prize && result.delivery && (
              <DeliveryCard prize={prize} delivery={result.delivery} />
            )}
            <DrawnEntryCard result={result} />
            <Card>
              <ListRow
                icon={Gift}
                hue="violet"
                title={t('draws.result.rewardDetails')}
                onPress={() =>
                  navigation.navigate('RewardDetail', {rewardId}, {pop: true})
                }
              />
              <ListRow
                icon={ShieldTick}
                hue="green"
                title={t('draws.record.open')}
                onPress={() => navigation.navigate('DrawRecord', {rewardId})}
              />
              <ListRow
                icon={Call}
                hue="sky"
                title={t('draws.result.contact')}
                onPress={() => navigation.navigate('Help')}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
