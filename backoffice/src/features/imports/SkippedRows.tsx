import {
  MAX_LISTED_ROWS_PER_REASON,
  SKIP_REASONS,
  type ImportPreview,
  type SkippedRow,
  type SkipReason,
} from '@michikusa/core/contract/staff/imports';
import {Button, Stack, TableCell, TableRow, Typography} from '@mui/material';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {SearchableTable} from '../../components/SearchableTable';
import {useFormatters} from '../../i18n/useFormatters';
import {RowLocationCell} from './RowLocationCell';

type Preview = ImportPreview<{name: string}>;

/** Rare reasons come first, so that a city's few closed schools are not buried under other cities' rows. */
function listSkippedRows({
  rows,
  skippedRows,
  skippedByReason,
}: Preview): SkippedRow[] {
  const getCount = (row: SkippedRow) => skippedByReason[row.reason] ?? 0;
  return rows
    .flatMap(({reason, record, ...location}): SkippedRow[] =>
      reason ? [{...location, name: record.name, reason}] : [],
    )
    .concat(skippedRows)
    .sort((first, second) => getCount(first) - getCount(second));
}

export function SkippedRows({preview}: {preview: Preview}) {
  const translate = useTranslate();
  const {formatAmount} = useFormatters();
  const [activeReason, setActiveReason] = useState<SkipReason | null>(null);
  const counts = preview.skippedByReason;
  const isTruncated = Object.values(counts).some(
    count => count > MAX_LISTED_ROWS_PER_REASON,
  );

  return (
    <Stack gap={2}>
      <Stack
        role="group"
        aria-label={translate('imports.table.reasonFilter')}
        direction="row"
        flexWrap="wrap"
        gap={1}
      >
        {SKIP_REASONS.filter(reason => counts[reason]).map(reason => (
          <Button
            key={reason}
            size="small"
            variant={reason === activeReason ? 'contained' : 'outlined'}
            aria-pressed={reason === activeReason}
            onClick={() =>
              setActiveReason(reason === activeReason ? null : reason)
            }
          >
            {translate('imports.table.reasonCount', {
              reason: translate(`imports.reasons.${reason}`),
              count: formatAmount(counts[reason] ?? 0),
            })}
          </Button>
        ))}
      </Stack>
      <SearchableTable
        key={activeReason}
        rows={listSkippedRows(preview).filter(
          row => !activeReason || row.reason === activeReason,
        )}
        renderHeader={() => (
          <TableRow>
            <TableCell>{translate('imports.table.row')}</TableCell>
            <TableCell>{translate('imports.fields.name')}</TableCell>
            <TableCell>{translate('imports.table.reason')}</TableCell>
          </TableRow>
        )}
        renderRow={(row, index) => (
          <TableRow key={index}>
            <RowLocationCell location={row} />
            <TableCell>
              {row.name || translate('imports.table.blank')}
            </TableCell>
            <TableCell>{translate(`imports.reasons.${row.reason}`)}</TableCell>
          </TableRow>
        )}
      />
      {isTruncated && (
        <Typography variant="body2" color="textSecondary">
          {translate('imports.table.truncated', {
            count: MAX_LISTED_ROWS_PER_REASON,
          })}
        </Typography>
      )}
    </Stack>
  );
}
