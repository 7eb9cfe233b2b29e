import TicketStar from 'iconsax-react-nativejs/dist/esm/TicketStar';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {DetailRow} from './components/DetailRow';
import {ResultHeadline} from './components/ResultHeadline';

export function EntryResultScreen({route}: ScreenProps<'EntryResult'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {rewardTitle, receipt} = route.params;

  return (
    <Screen
      hue="violet"
      header={
        <InnerHeader
          title={t('give.request.entry.completed')}
          hasBackButton={false}
        />
      }
      footer={
        <PillButton label={t('common.close')} onPress={navigation.goBack} />
      }
    >
      <ResultHeadline
        icon={TicketStar}
        title={t('give.result.goodLuck')}
        message={t('give.result.entered', {
          count: receipt.tickets,
          reward: rewardTitle,
        })}
      />
      <Card>
        <DetailRow
          label={t('give.details.entryNumber')}
          value={t('give.entries.number', {number: receipt.entryNumber})}
        />
        <DetailRow
          label={t('give.details.ticketsAfter')}
          value={t('common.ticketCount', {count: receipt.ticketsRemaining})}
        />
        <PillButton
          variant="outline"
          label={t('give.entries.title')}
          onPress={() => navigation.replace('MyEntries')}
        />
      </Card>
      <AppText tone="secondary">{t('give.rules.notification')}</AppText>
    </Screen>
  );
}
