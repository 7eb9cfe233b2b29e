import {
  settlementRoutes,
  type Settlement,
  type SettlementLine,
} from '@michikusa/core/contract/staff/settlement';
import PrintOutlined from '@mui/icons-material/PrintOutlined';
import {Button, Link as TextLink, TableCell, TableRow} from '@mui/material';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {DownloadButton} from '../../components/DownloadButton';
import {SearchableTable} from '../../components/SearchableTable';
import {SectionCard} from '../../components/SectionCard';
import {StatusChip} from '../../components/StatusChip';
import {useLanguage} from '../../i18n/useLanguage';
import {NoSchoolsAlert} from './NoSchoolsAlert';
import {useAmountFormatters} from './useAmountFormatters';

const COUNT_COLUMNS = ['supporterCount', 'points', 'standingPoints'] as const;

interface FigureColumn {
  name: string;
  render: (line: SettlementLine) => ReactNode;
}

export function SchoolLines({settlement}: {settlement: Settlement}) {
  const translate = useTranslate();
  const language = useLanguage();
  const {formatAmount, formatPoints, formatYen} = useAmountFormatters();
  const {fiscalYear, approval, lines} = settlement;
  const columns: FigureColumn[] = [
    ...COUNT_COLUMNS.map((name): FigureColumn => ({
      name,
      render: line => formatAmount(line[name]),
    })),
    {name: 'targetYen', render: line => formatYen(line.targetYen)},
    {
      name: approval ? 'yen' : 'estimatedYen',
      render: line => <b>{formatYen(line.yen)}</b>,
    },
  ];

  if (lines.length === 0) {
    return <NoSchoolsAlert />;
  }
  return (
    <SectionCard
      title="settlement.lines.title"
      description={translate('settlement.lines.description', {
        points: formatPoints(settlement.undesignatedPoints),
      })}
      actions={
        <>
          <DownloadButton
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
            {columns.map(({name}) => (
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
            {columns.map(({name, render}) => (
              <TableCell
                key={name}
                align="right"
                data-label={translate(`settlement.lines.${name}`)}
              >
                {render(line)}
              </TableCell>
            ))}
          </TableRow>
        )}
      />
    </SectionCard>
  );
}
