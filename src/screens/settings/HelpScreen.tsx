import {POINTS_PER_TICKET} from '@michikusa/core/rules/tickets';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {TextCard} from '../../components/cards/TextCard';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {CityContactSection} from './components/CityContactSection';

const TOPICS = ['unopened', 'expiry', 'tickets', 'lostPhone'] as const;

export function HelpScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <Screen hue="sky" header={<InnerHeader title={t('settings.help.title')} />}>
      <CityContactSection />
      <Section title={t('settings.help.questions')}>
        <Card>
          <ListRow
            icon={Health}
            hue="green"
            title={t('settings.help.zeroSteps')}
            onPress={() => navigate('SyncStatus')}
          />
          <ListRow
            icon={Coin}
            hue="yellow"
            title={t('settings.help.earning')}
            onPress={() => navigate('EarningGuide')}
          />
          <ListRow
            icon={Mobile}
            hue="lime"
            title={t('settings.help.newPhone')}
            onPress={() => navigate('TransferIssue')}
          />
        </Card>
        {TOPICS.map(topic => (
          <TextCard
            key={topic}
            title={t(`settings.help.${topic}.question`)}
            body={t(`settings.help.${topic}.answer`, {
              pointsPerTicket: POINTS_PER_TICKET,
            })}
          />
        ))}
      </Section>
    </Screen>
  );
}
