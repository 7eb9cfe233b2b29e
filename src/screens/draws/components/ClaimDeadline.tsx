import {countDaysBetween, type IsoDate} from '@michikusa/core/rules/calendar';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {useToday} from '../../../utils/hooks/common/useToday';

const URGENT_DAYS = 3;

export function ClaimDeadline({lastClaimDate}: {lastClaimDate: IsoDate}) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const remainingDays = countDaysBetween(useToday(), lastClaimDate);
  return (
    <Banner
      hue={remainingDays <= URGENT_DAYS ? 'orange' : 'yellow'}
      icon={Timer1}
      title={t('draws.claim.request', {date: formatDay(lastClaimDate)})}
      message={t('draws.claim.deadlineNote')}
    />
  );
}
