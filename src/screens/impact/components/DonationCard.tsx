import type {DonationRecord} from '@michikusa/core/contract/impact';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {Tag} from '../../../components/Tag';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';

interface DonationCardProps {
  donation: DonationRecord;
  isSettled?: boolean;
}

export function DonationCard({donation, isSettled}: DonationCardProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const {schoolName, date, points, tickets, yen, isStanding} = donation;
  const state = isSettled ? 'settled' : 'estimated';
  return (
    <Card>
      <View accessible className="gap-2">
        <ListRow
          title={schoolName ?? t('give.schools.unnamed')}
          subtitle={formatDate(date)}
          trailing={
            <AppText variant="heading">
              {t('common.shortPoints', {points})}
            </AppText>
          }
        />
        <View className="flex-row flex-wrap gap-2">
          <Tag
            hue={isSettled ? 'green' : 'violet'}
            label={t(`impact.giving.${state}.yen`, {yen})}
          />
          <Tag label={t('impact.giving.tickets', {count: tickets})} />
          {isStanding && (
            <Tag hue="sky" label={t('give.menu.standingDonation')} />
          )}
        </View>
      </View>
    </Card>
  );
}
