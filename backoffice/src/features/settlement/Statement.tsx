import type {
  Settlement,
  SettlementLine,
} from '@michikusa/core/contract/staff/settlement';
import {Box, Paper, Stack, Typography} from '@mui/material';
import {useTranslate} from 'react-admin';
import {getCityName, useStaffSession} from '../../auth/session';
import {useFormatters} from '../../i18n/useFormatters';
import {useLanguage} from '../../i18n/useLanguage';
import {FigureList} from './FigureList';
import {useAmountFormatters} from './useAmountFormatters';

const SHEET_STYLE = {
  maxWidth: '210mm',
  mx: 'auto',
  mb: 2,
  p: {xs: 2, md: 6},
  '& + &': {breakBefore: 'page'},
  '@media print': {m: 0, p: 0, boxShadow: 'none'},
};

interface StatementProps {
  settlement: Settlement;
  line: SettlementLine;
}

export function Statement({settlement, line}: StatementProps) {
  const translate = useTranslate();
  const language = useLanguage();
  const session = useStaffSession();
  const {formatDate} = useFormatters();
  const {formatAmount, formatPoints, formatYen} = useAmountFormatters();
  const {fiscalYear, pointsPerYen, approval} = settlement;
  const activeCount = settlement.lines.filter(({isActive}) => isActive).length;

  return (
    <Paper component="article" sx={SHEET_STYLE}>
      <Stack gap={2}>
        <Typography variant="h1" component="p" textAlign="center">
          {translate('settlement.statement.title', {fiscalYear})}
        </Typography>
        <Stack
          direction="row"
          justifyContent="space-between"
          flexWrap="wrap"
          gap={2}
        >
          <Box>
            <Typography variant="h2">
              {translate('settlement.statement.addressee', {
                name: line.schoolName,
              })}
            </Typography>
            <Typography variant="body2">{line.schoolCode}</Typography>
          </Box>
          <Box textAlign="right" ml="auto">
            <Typography fontWeight={700}>
              {getCityName(session, language)}
            </Typography>
            <Typography variant="body2">
              {approval
                ? translate('settlement.statement.approved', {
                    date: formatDate(approval.approvedAt),
                    name: approval.staffName,
                  })
                : translate('settlement.statement.unapproved')}
            </Typography>
          </Box>
        </Stack>
        <Box border={2} borderRadius="16px" p={2} textAlign="center">
          <Typography>
            {translate(
              approval
                ? 'settlement.lines.yen'
                : 'settlement.lines.estimatedYen',
            )}
          </Typography>
          <Typography fontSize="min(2.25rem, 10vw)" fontWeight={700}>
            {formatYen(line.yen)}
          </Typography>
        </Box>
        <Typography variant="h3">
          {translate('settlement.statement.school')}
        </Typography>
        <FigureList
          rows={[
            {
              label: 'settlement.lines.supporterCount',
              value: formatAmount(line.supporterCount),
            },
            {
              label: 'settlement.lines.points',
              value: formatPoints(line.points),
            },
            {
              label: 'settlement.lines.standingPoints',
              value: formatPoints(line.standingPoints),
            },
            {
              label: 'settlement.statement.evenShare',
              value: line.isActive
                ? translate('settlement.statement.division', {
                    points: formatPoints(settlement.undesignatedPoints),
                    smart_count: activeCount,
                  })
                : translate('settlement.statement.noEvenShare'),
            },
            {
              label: 'settlement.lines.targetYen',
              value: formatYen(line.targetYen),
            },
          ]}
        />
        <Typography variant="h3">
          {translate('settlement.statement.city')}
        </Typography>
        <FigureList
          rows={[
            {
              label: 'settlement.totals.points',
              value: formatPoints(settlement.totalPoints),
            },
            {
              label: 'auditDetails.pointsPerYen',
              value: formatPoints(pointsPerYen),
            },
            {
              label: 'settlement.statement.uncapped',
              value: formatYen(settlement.uncappedYen),
            },
            {
              label: 'settlement.forecast.budgetYen',
              value: formatYen(settlement.budgetYen),
            },
            {
              label: 'settlement.statement.total',
              value: formatYen(settlement.totalYen),
            },
          ]}
        />
        <Typography variant="body2" color="textSecondary">
          {translate('settlement.statement.method')}
        </Typography>
      </Stack>
    </Paper>
  );
}
