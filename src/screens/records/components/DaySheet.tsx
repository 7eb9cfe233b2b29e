import type {StepDay, StepHistory} from '@michikusa/core/contract/stepHistory';
import {summarizeActivity} from '@michikusa/core/rules/body';
import type {IsoDate} from '@michikusa/core/rules/calendar';
import {calculateStepPoints} from '@michikusa/core/rules/steps';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {Banner} from '../../../components/feedback/Banner';
import {Figure} from '../../../components/Figure';
import {Sheet} from '../../../components/sheets/Sheet';
import type {HistoryDay} from '../../../utils/helpers/historyDays';
import {formatInteger, formatKilometers} from '../../../utils/helpers/numbers';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {ValueRow} from './ValueRow';

interface DaySheetProps {
  date: IsoDate;
  day: HistoryDay | undefined;
  history: StepHistory;
  onClose: () => void;
}

/** Says why a day's points or steps differ from what the walker would expect. */
function DayExplanation({stored}: {stored: StepDay}) {
  const {t} = useTranslation();
  if (stored.correctionReason !== null) {
    return (
      <Banner
        hue="orange"
        title={t('records.day.corrected')}
        message={t('records.day.reason', {reason: stored.correctionReason})}
      />
    );
  }
  return stored.points < calculateStepPoints(stored.steps) ? (
    <Banner message={t('records.day.notEarning')} />
  ) : null;
}

function DayDetails({day, history}: {day: HistoryDay; history: StepHistory}) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {distanceM, kcal} = summarizeActivity(day.steps, history);
  const {stored} = day;
  return (
    <>
      <Figure
        variant="display"
        value={formatInteger(day.steps)}
        unit={t('common.units.steps')}
      />
      {day.isPending && (
        <Banner hue="yellow" message={t('records.day.pending')} />
      )}
      {stored && <DayExplanation stored={stored} />}
      <Card>
        <ValueRow
          label={t('records.day.points')}
          value={t('common.pointCount', {count: stored?.points ?? 0})}
        />
        {stored && stored.adjustedPoints !== 0 && (
          <ValueRow
            label={t('records.day.adjustment')}
            value={t('common.pointCount', {count: stored.adjustedPoints})}
          />
        )}
        <ValueRow
          label={t('records.steps.distance')}
          value={`${formatKilometers(distanceM)} ${t('common.units.km')}`}
        />
        <ValueRow
          label={t('records.steps.kcal')}
          value={`${formatInteger(kcal)} ${t('common.units.kcal')}`}
        />
        {day.source && (
          <ValueRow
            label={t('records.day.source')}
            value={t(`records.day.sources.${day.source}`)}
          />
        )}
        {stored && (
          <ValueRow
            label={t('records.day.syncedAt')}
            value={formatDateTime(stored.syncedAt)}
          />
        )}
      </Card>
    </>
  );
}

export function DaySheet({date, day, history, onClose}: DaySheetProps) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  return (
    <Sheet isOpen title={formatDay(date)} onClose={onClose}>
      {day ? (
        <DayDetails day={day} history={history} />
      ) : (
        <AppText>{t('records.day.empty')}</AppText>
      )}
      <AppText variant="caption" tone="secondary">
        {t('records.countingNote')}
      </AppText>
    </Sheet>
  );
}
