import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useDrawResult} from '../../utils/hooks/draws/useDrawResult';
import {ClaimForm} from './components/ClaimForm';

export function PrizeClaimScreen({route}: ScreenProps<'PrizeClaim'>) {
  const {t} = useTranslation();
  const {rewardId} = route.params;
  const resultQuery = useDrawResult(rewardId);

  return resultQuery.data ? (
    <ClaimForm rewardId={rewardId} result={resultQuery.data}>
      <QueryView query={resultQuery} />
    </ClaimForm>
  ) : (
    <Screen
      hue="yellow"
      header={<InnerHeader title={t('draws.claim.title')} />}
    >
      <QueryView query={resultQuery} />
    </Screen>
  );
}
