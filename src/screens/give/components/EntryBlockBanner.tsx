import {MIN_DRAW_AGE} from '@michikusa/core/rules/eligibility';
import {POINTS_PER_TICKET} from '@michikusa/core/rules/tickets';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {EntryBlockReason} from '../../../utils/helpers/entryBlock';

export function EntryBlockBanner({reason}: {reason: EntryBlockReason}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isIneligible = reason === 'underAge' || reason === 'notAffiliated';
  return (
    <Banner
      hue={isIneligible ? 'orange' : 'sky'}
      title={t(`give.blocked.${reason}.title`, {age: MIN_DRAW_AGE})}
      message={t(`give.blocked.${reason}.message`, {
        age: MIN_DRAW_AGE,
        points: POINTS_PER_TICKET,
      })}
    >
      {reason === 'noTickets' && (
        <PillButton
          variant="outline"
          label={t('give.wallet.donate')}
          onPress={() => navigation.navigate('Donate')}
        />
      )}
    </Banner>
  );
}
