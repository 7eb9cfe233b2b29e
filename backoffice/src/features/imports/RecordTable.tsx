import type {PreviewRow} from '@michikusa/core/contract/staff/imports';
import {Checkbox, TableCell, TableRow} from '@mui/material';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {SearchableTable} from '../../components/SearchableTable';
import {StatusChip, type StatusTone} from '../../components/StatusChip';
import {ChangeList} from './ChangeList';
import {RowLocationCell} from './RowLocationCell';

const TONE_BY_ACTION: Record<PreviewRow<unknown>['action'], StatusTone> = {
  add: 'success',
  change: 'warning',
  unchanged: 'default',
  skip: 'default',
};

interface RowSelection {
  indexes: Set<number>;
  onChange: (indexes: Set<number>) => void;
}

interface SelectionCellProps {
  label: string;
  /** The rows that the checkbox selects and clears. */
  indexes: number[];
  selection: RowSelection;
}

function SelectionCell({label, indexes, selection}: SelectionCellProps) {
  const selectedCount = indexes.filter(index =>
    selection.indexes.has(index),
  ).length;
  const isChecked = selectedCount > 0 && selectedCount === indexes.length;
  const isMixed = selectedCount > 0 && !isChecked;

  // MUI sets only aria-checked, which must agree with the input's own state.
  function syncMixedState(input: HTMLInputElement | null) {
    if (input) {
      input.indeterminate = isMixed;
    }
  }

  function toggleRows() {
    const otherIndexes = [...selection.indexes].filter(
      index => !indexes.includes(index),
    );
    selection.onChange(
      new Set(isChecked ? otherIndexes : [...otherIndexes, ...indexes]),
    );
  }

  return (
    <TableCell padding="checkbox">
      <Checkbox
        checked={isChecked}
        indeterminate={isMixed}
        onChange={toggleRows}
        slotProps={{input: {'aria-label': label, ref: syncMixedState}}}
        sx={{'&&&': {p: 1.5}}}
      />
    </TableCell>
  );
}

interface RecordTableProps<Value> {
  /** `index` is the row's position in the preview. */
  rows: (PreviewRow<Value> & {index: number; name: string})[];
  renderDetails: (record: Value) => ReactNode;
  selection?: RowSelection;
}

export function RecordTable<Value>({
  rows,
  renderDetails,
  selection,
}: RecordTableProps<Value>) {
  const translate = useTranslate();
  return (
    <SearchableTable
      rows={rows}
      renderHeader={matchingRows => (
        <TableRow>
          {selection && (
            <SelectionCell
              label={translate('imports.table.selectAll')}
              indexes={matchingRows.map(row => row.index)}
              selection={selection}
            />
          )}
          <TableCell>{translate('imports.table.row')}</TableCell>
          <TableCell>{translate('imports.table.action')}</TableCell>
          <TableCell>{translate('imports.fields.name')}</TableCell>
          <TableCell>{translate('imports.table.details')}</TableCell>
        </TableRow>
      )}
      renderRow={row => (
        <TableRow key={row.index}>
          {selection && (
            <SelectionCell
              label={row.name}
              indexes={[row.index]}
              selection={selection}
            />
          )}
          <RowLocationCell location={row} />
          <TableCell sx={{width: 96}}>
            <StatusChip
              label={`imports.actions.${row.action}`}
              tone={TONE_BY_ACTION[row.action]}
            />
          </TableCell>
          <TableCell
            component="th"
            scope="row"
            sx={{width: '28%', fontWeight: 700}}
          >
            {row.name}
          </TableCell>
          <TableCell sx={{overflowWrap: 'anywhere'}}>
            {renderDetails(row.record)}
            <ChangeList changes={row.changes} />
          </TableCell>
        </TableRow>
      )}
    />
  );
}
