import {MIN_DRAW_AGE} from '@michikusa/core/rules/eligibility';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {EntryBlockReason} from '../../../utils/helpers/entryBlock';
import {NoTicketsBanner} from './NoTicketsBanner';

export function EntryBlockBanner({reason}: {reason: EntryBlockReason}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (reason === 'noTickets') {
    return <NoTicketsBanner />;
  }
  const isIneligible = reason === 'underAge' || reason === 'notAffiliated';
  return (
    <Banner
      hue={isIneligible ? 'orange' : 'sky'}
      title={t(`give.blocked.${reason}.title`, {age: MIN_DRAW_AGE})}
      message={t(`give.blocked.${reason}.message`, {age: MIN_DRAW_AGE})}
    >
      {reason === 'notAffiliated' && (
        <PillButton
          variant="outline"
          label={t('give.blocked.notAffiliated.action')}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
      )}
    </Banner>
  );
}
