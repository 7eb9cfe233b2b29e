import type {GivingYear} from '@michikusa/core/contract/impact';
import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {Figure} from '../../../components/Figure';
import {Section} from '../../../components/layout/Section';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {formatInteger} from '../../../utils/helpers/numbers';
import {DetailRow} from '../../give/components/DetailRow';
import {ReportCard} from './ReportCard';

function RecipientRow({
  schoolId,
  schoolName,
  points,
  settledYen,
}: GivingYear['recipients'][number]) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const amount = (
    <AppText variant="strong">{t('common.shortPoints', {points})}</AppText>
  );
  if (schoolId === null || schoolName === null) {
    return (
      <ListRow
        icon={Buildings2}
        title={t('give.schools.unnamed')}
        subtitle={t('impact.giving.sharedEvenly')}
        trailing={amount}
      />
    );
  }
  return (
    <ListRow
      icon={Teacher}
      hue="violet"
      title={schoolName}
      subtitle={
        settledYen === null
          ? undefined
          : t('impact.giving.schoolReceived', {yen: settledYen})
      }
      trailing={amount}
      onPress={() => navigation.navigate('School', {id: schoolId})}
    />
  );
}

export const GivingSummary = memo(function GivingSummary({
  year,
}: {
  year: GivingYear;
}) {
  const {t} = useTranslation();
  const {fiscalYear, points, yen} = year;
  const state = year.isSettled ? 'settled' : 'estimated';
  return (
    <>
      <Card>
        <Glow hue="violet" />
        <View accessible className="items-center py-2">
          <AppText variant="strong" tone="secondary" className="text-center">
            {t('impact.giving.total', {fiscalYear})}
          </AppText>
          <Figure
            variant="display"
            className="text-center"
            value={formatInteger(points)}
            unit={t('give.units.points', {count: points})}
          />
        </View>
        <DetailRow
          label={t(`impact.giving.${state}.worth`)}
          value={t('impact.yen', {yen})}
        />
        <DetailRow
          label={t('give.details.ticketsIssued')}
          value={t('common.ticketCount', {count: year.tickets})}
        />
        <AppText variant="caption" tone="secondary">
          {t(`impact.giving.${state}.note`)}
        </AppText>
      </Card>
      <Section title={t('impact.giving.recipients')}>
        <Card>
          {year.recipients.map(recipient => (
            <RecipientRow key={String(recipient.schoolId)} {...recipient} />
          ))}
        </Card>
      </Section>
      {year.reports.length > 0 && (
        <Section title={t('impact.giving.outcomes')}>
          {year.reports.map(report => (
            <ReportCard key={report.id} report={report} />
          ))}
        </Section>
      )}
    </>
  );
});
