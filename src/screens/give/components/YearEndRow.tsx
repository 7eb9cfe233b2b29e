import RepeatCircle from 'iconsax-react-nativejs/dist/esm/RepeatCircle';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/cards/ListRow';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useStandingDonation} from '../../../utils/hooks/impact/useStandingDonation';
import {LEDGER_KIND_STYLES} from '../ledgerKinds';

/** Says whether the points left on 31 March expire or are donated. */
export function YearEndRow() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasStandingDonation = useStandingDonation().data?.isEnabled;
  return hasStandingDonation ? (
    <ListRow
      icon={RepeatCircle}
      hue="sky"
      title={t('impact.standing.enabled')}
      subtitle={t('give.earning.standingHint')}
      onPress={() => navigation.navigate('StandingDonation')}
    />
  ) : (
    <ListRow
      {...LEDGER_KIND_STYLES.expiry}
      title={t('give.earning.expiry')}
      subtitle={t('give.earning.expiryHint')}
    />
  );
}
