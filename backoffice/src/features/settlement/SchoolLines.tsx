import {
  settlementRoutes,
  type Settlement,
} from '@michikusa/core/contract/staff/settlement';
import PrintOutlined from '@mui/icons-material/PrintOutlined';
import {Button, Link as TextLink, TableCell, TableRow} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {CsvDownloadButton} from '../../components/CsvDownloadButton';
import {EmptyState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import {StatusChip} from '../../components/StatusChip';
import {useLanguage} from '../../i18n/useLanguage';
import {SearchableTable} from '../imports/SearchableTable';
import {useAmountFormatters} from './useAmountFormatters';

const COUNT_COLUMNS = ['supporterCount', 'points', 'standingPoints'] as const;

export function SchoolLines({settlement}: {settlement: Settlement}) {
  const translate = useTranslate();
  const language = useLanguage();
  const {formatAmount, formatPoints, formatYen} = useAmountFormatters();
  const {fiscalYear, approval, lines} = settlement;
  const headerNames = [
    ...COUNT_COLUMNS,
    'targetYen',
    approval ? 'yen' : 'estimatedYen',
  ];

  if (lines.length === 0) {
    return <EmptyState message="settlement.lines.empty" />;
  }
  return (
    <SectionCard
      title="settlement.lines.title"
      description={translate('settlement.lines.description', {
        points: formatPoints(settlement.undesignatedPoints),
      })}
      actions={
        <>
          <CsvDownloadButton
            route={settlementRoutes.exportCsv}
            params={{fiscalYear}}
            query={{language}}
          />
          <Button
            component={Link}
            to="statements"
            variant="outlined"
            startIcon={<PrintOutlined />}
          >
            {translate('settlement.statement.openAll')}
          </Button>
        </>
      }
    >
      <SearchableTable
        rows={lines.map(line => ({...line, name: line.schoolName}))}
        renderHeader={() => (
          <TableRow>
            <TableCell>{translate('fields.schoolId')}</TableCell>
            {headerNames.map(name => (
              <TableCell key={name} align="right">
                {translate(`settlement.lines.${name}`)}
              </TableCell>
            ))}
          </TableRow>
        )}
        renderRow={line => (
          <TableRow key={line.schoolId}>
            <TableCell component="th" scope="row">
              <TextLink
                component={Link}
                to={`statements?schoolId=${line.schoolId}`}
                fontWeight={700}
                mr={1}
              >
                {line.schoolName}
              </TextLink>
              {!line.isActive && (
                <StatusChip label="settlement.lines.inactive" tone="default" />
              )}
            </TableCell>
            {COUNT_COLUMNS.map(name => (
              <TableCell key={name} align="right">
                {formatAmount(line[name])}
              </TableCell>
            ))}
            <TableCell align="right">{formatYen(line.targetYen)}</TableCell>
            <TableCell align="right" sx={{fontWeight: 700}}>
              {formatYen(line.yen)}
            </TableCell>
          </TableRow>
        )}
      />
    </SectionCard>
  );
}
