import type {
  StepDay,
  WalkerDetail,
} from '@michikusa/core/contract/staff/helpDesk';
import {getMonthFirstDate} from '@michikusa/core/rules/calendar';
import {IMPLAUSIBLE_DAILY_STEPS} from '@michikusa/core/rules/review';
import ChevronLeft from '@mui/icons-material/ChevronLeft';
import ChevronRight from '@mui/icons-material/ChevronRight';
import {Button, Stack} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {PlainTable, type PlainColumn} from '../../../components/PlainTable';
import {QueryState} from '../../../components/QueryState';
import {SectionCard} from '../../../components/SectionCard';
import {StatusChip} from '../../../components/StatusChip';
import {SecondaryText} from '../../../components/textParts';
import {useFormatters} from '../../../i18n/useFormatters';
import {walkerApi} from '../helpDeskApi';
import {CorrectionButton} from './CorrectionButton';

function DayOrigin({day}: {day: StepDay}) {
  const translate = useTranslate();
  const {formatAmount, formatDateTime} = useFormatters();
  const {steps, source, syncedAt, correctionReason, originalSteps} = day;
  const isImplausible =
    !correctionReason && (steps ?? 0) >= IMPLAUSIBLE_DAILY_STEPS;
  return (
    <Stack direction="row" alignItems="baseline" flexWrap="wrap" columnGap={1}>
      {correctionReason && (
        <StatusChip label="helpDesk.steps.corrected" tone="info" />
      )}
      {correctionReason ?? (syncedAt && formatDateTime(syncedAt))}
      <SecondaryText>
        {originalSteps === null
          ? source && translate(`helpDesk.sources.${source}`)
          : translate('helpDesk.steps.original', {
              steps: formatAmount(originalSteps),
            })}
      </SecondaryText>
      {isImplausible && (
        <StatusChip label="values.reviewKind.implausibleSteps" tone="warning" />
      )}
    </Stack>
  );
}

export function StepDaysCard({walker}: {walker: WalkerDetail}) {
  const translate = useTranslate();
  const {formatAmount, formatDate, formatMonth} = useFormatters();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getMonthFirstDate(walker.today, monthOffset);
  const query = useQuery({
    queryKey: ['walkers', walker.id, 'steps', month],
    queryFn: () =>
      walkerApi.listStepDays({params: {id: walker.id}, query: {month}}),
  });
  const columns: PlainColumn<StepDay>[] = [
    {label: 'helpDesk.date', render: day => formatDate(day.date)},
    {
      label: 'helpDesk.steps.title',
      align: 'right',
      render: ({steps}) =>
        steps === null ? (
          translate('helpDesk.steps.noRecord')
        ) : (
          <b>{formatAmount(steps)}</b>
        ),
    },
    {
      label: 'helpDesk.points',
      align: 'right',
      render: day => day.creditedPoints,
    },
    {
      label: 'helpDesk.steps.origin',
      render: day => day.steps !== null && <DayOrigin day={day} />,
    },
    {
      label: 'helpDesk.actions',
      align: 'right',
      render: day => (
        <CorrectionButton key={day.date} walker={walker} day={day} />
      ),
    },
  ];
  const monthButtons = (
    <>
      <Button
        size="small"
        startIcon={<ChevronLeft />}
        onClick={() => setMonthOffset(monthOffset - 1)}
      >
        {translate('helpDesk.steps.previousMonth')}
      </Button>
      <Button
        size="small"
        endIcon={<ChevronRight />}
        disabled={monthOffset === 0}
        onClick={() => setMonthOffset(monthOffset + 1)}
      >
        {translate('helpDesk.steps.nextMonth')}
      </Button>
    </>
  );
  return (
    <SectionCard title={formatMonth(month)} actions={monthButtons}>
      <QueryState query={query}>
        {({days}) => (
          <PlainTable
            label="helpDesk.steps.title"
            columns={columns}
            rows={days}
          />
        )}
      </QueryState>
    </SectionCard>
  );
}
