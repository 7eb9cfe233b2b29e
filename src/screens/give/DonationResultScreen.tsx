import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useTranslation} from 'react-i18next';
import {Glow} from '../../components/art/Glow';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {Figure} from '../../components/Figure';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {formatInteger} from '../../utils/helpers/numbers';
import {StandingDonationOffer} from '../impact/components/StandingDonationOffer';
import {DetailRow} from './components/DetailRow';
import {ResultHeadline} from './components/ResultHeadline';

export function DonationResultScreen({route}: ScreenProps<'DonationResult'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {schoolName, receipt} = route.params;
  const {schoolId, points, ticketsIssued, balance} = receipt;

  return (
    <Screen
      hue="violet"
      header={
        <InnerHeader
          title={t('give.request.donation.completed')}
          hasBackButton={false}
        />
      }
      footer={
        <PillButton label={t('common.close')} onPress={navigation.goBack} />
      }
    >
      <ResultHeadline
        icon={Heart}
        title={t('give.result.thanks')}
        message={
          schoolName === null
            ? t('give.result.donatedToAll', {count: points})
            : t('give.result.donatedToSchool', {
                count: points,
                school: schoolName,
              })
        }
      />
      <Card>
        <Glow hue="yellow" />
        <ListRow
          icon={Ticket}
          hue="orange"
          title={t('give.details.ticketsIssued')}
          trailing={
            <Figure
              testID="tickets-issued"
              value={formatInteger(ticketsIssued)}
              unit={t('give.units.tickets', {count: ticketsIssued})}
            />
          }
        />
        <DetailRow
          label={t('give.details.balanceAfter')}
          value={t('common.pointCount', {count: balance})}
        />
        {ticketsIssued > 0 && (
          <PillButton
            variant="outline"
            label={t('give.rewards.browse')}
            onPress={() => navigation.replace('Rewards')}
          />
        )}
      </Card>
      <StandingDonationOffer />
      {schoolId !== null && (
        <PillButton
          variant="text"
          label={t('impact.school.open')}
          onPress={() =>
            navigation.navigate('School', {id: schoolId}, {pop: true})
          }
        />
      )}
    </Screen>
  );
}
