import {
  DataTable,
  useTranslate,
  type DataTableColumnProps,
  type DataTableNumberColumnProps,
  type RaRecord,
} from 'react-admin';

/** On a narrow page the theme stacks a row's cells, each under its `data-label`. */
function useCellLabel(label: DataTableColumnProps['label']) {
  const translate = useTranslate();
  return typeof label === 'string' ? translate(label) : undefined;
}

export function TableColumn<Row extends object = RaRecord>(
  props: DataTableColumnProps<Row>,
) {
  return (
    <DataTable.Col<Row> {...props} data-label={useCellLabel(props.label)} />
  );
}

export function NumberColumn(props: DataTableNumberColumnProps) {
  return (
    <DataTable.NumberCol {...props} data-label={useCellLabel(props.label)} />
  );
}
