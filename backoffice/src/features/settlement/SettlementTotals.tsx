import type {Settlement} from '@michikusa/core/contract/staff/settlement';
import {Alert} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Columns} from '../../components/Columns';
import {StatCard} from '../../components/StatCard';
import {useAmountFormatters} from './useAmountFormatters';

export function SettlementTotals({settlement}: {settlement: Settlement}) {
  const translate = useTranslate();
  const {formatYen, formatPoints} = useAmountFormatters();
  const {status, pointsPerYen, uncappedYen, totalYen} = settlement;
  const isExpired = status === 'ready' || status === 'approved';
  const yearEndNote = isExpired
    ? 'settlement.totals.atYearEnd'
    : 'settlement.totals.ifEndedNow';
  return (
    <>
      <Columns minColumnWidth={200}>
        <StatCard
          label={
            status === 'approved'
              ? 'settlement.totals.approved'
              : 'settlement.totals.estimated'
          }
          value={formatYen(totalYen)}
          description={translate('settlement.totals.budget', {
            budget: formatYen(settlement.budgetYen),
          })}
        />
        <StatCard
          label="settlement.totals.points"
          value={formatPoints(settlement.totalPoints)}
          description={translate('settlement.totals.pointsNote', {
            pointsPerYen,
          })}
        />
        <StatCard
          label="settlement.totals.standing"
          value={formatPoints(settlement.standingPoints)}
          description={yearEndNote}
        />
        <StatCard
          label="settlement.totals.expiring"
          value={formatPoints(settlement.expiringPoints)}
          description={yearEndNote}
        />
      </Columns>
      {uncappedYen > totalYen && (
        <Alert severity="warning">
          {translate('settlement.overBudget', {value: formatYen(uncappedYen)})}
        </Alert>
      )}
    </>
  );
}
