import {POINTS_PER_TICKET} from '@michikusa/core/rules/tickets';
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCity} from '../../utils/hooks/city/useCity';
import {CityContactCard} from './components/CityContactCard';

const TOPICS = ['unopened', 'expiry', 'tickets', 'lostPhone'] as const;

export function HelpScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const cityQuery = useCity();
  return (
    <Screen hue="sky" header={<InnerHeader title={t('settings.help.title')} />}>
      <Section title={t('settings.help.contact')}>
        <QueryView query={cityQuery}>
          {city => <CityContactCard contact={city.contact} />}
        </QueryView>
      </Section>
      <Section title={t('settings.help.questions')}>
        <Card>
          <ListRow
            icon={Health}
            hue="green"
            title={t('settings.help.zeroSteps')}
            onPress={() => navigate('SyncStatus')}
          />
        </Card>
        {TOPICS.map(topic => (
          <Card key={topic} className="gap-1">
            <AppText variant="strong" role="heading">
              {t(`settings.help.${topic}.question`)}
            </AppText>
            <AppText tone="secondary">
              {t(`settings.help.${topic}.answer`, {
                pointsPerTicket: POINTS_PER_TICKET,
              })}
            </AppText>
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
