import type {
  ImportKind,
  ImportPreview,
} from '@michikusa/core/contract/staff/imports';
import {Alert, Button, Stack, Tab, Tabs, Typography} from '@mui/material';
import {useState, type ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {EmptyState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import {useFormatters} from '../../i18n/useFormatters';
import {RecordTable} from './RecordTable';
import {SkippedRows} from './SkippedRows';

const SECTIONS = ['importable', 'unchanged', 'skipped'] as const;
type Section = (typeof SECTIONS)[number];

interface PreviewCardProps<Value> {
  kind: ImportKind;
  preview: ImportPreview<Value>;
  renderDetails: (record: Value) => ReactNode;
  isSaving: boolean;
  onSave: (selectedIndexes: number[]) => void;
  /** Shown above the save button. */
  children: ReactNode;
}

export function PreviewCard<Value extends {name: string}>({
  kind,
  preview,
  renderDetails,
  isSaving,
  onSave,
  children,
}: PreviewCardProps<Value>) {
  const translate = useTranslate();
  const {formatAmount} = useFormatters();
  const rows = preview.rows.map((row, index) => ({
    ...row,
    index,
    name: row.record.name,
  }));
  const importableRows = rows.filter(
    ({action}) => action === 'add' || action === 'change',
  );
  const unchangedRows = rows.filter(({action}) => action === 'unchanged');
  const counts = {
    importable: importableRows.length,
    unchanged: unchangedRows.length,
    skipped: Object.values(preview.skippedByReason).reduce(
      (sum, count) => sum + count,
      0,
    ),
  };
  // A changed course loses the checkpoints that staff adjusted, so they must select it themselves.
  const replacesRoutes =
    kind === 'courses' && rows.some(({action}) => action === 'change');

  const [section, setSection] = useState<Section>('importable');
  const [selectedIndexes, setSelectedIndexes] = useState(
    () =>
      new Set(
        importableRows
          .filter(row => row.action === 'add' || !replacesRoutes)
          .map(row => row.index),
      ),
  );

  const contentBySection: Record<Section, ReactNode> = {
    importable: (
      <RecordTable
        rows={importableRows}
        renderDetails={renderDetails}
        selection={{indexes: selectedIndexes, onChange: setSelectedIndexes}}
      />
    ),
    unchanged: (
      <RecordTable rows={unchangedRows} renderDetails={renderDetails} />
    ),
    skipped: <SkippedRows preview={preview} />,
  };

  return (
    <SectionCard
      title="imports.preview.title"
      description="imports.preview.description"
    >
      <Stack gap={2}>
        <Tabs
          value={section}

          onChange={(_event, value: Section) => setSection(value)}
        >
          {SECTIONS.map(value => (
            <Tab
              key={value}
              value={value}
              label={translate(`imports.preview.tabs.${value}`, {
                count: formatAmount(counts[value]),
              })}
            />
          ))}
        </Tabs>
        <div key={section} role="tabpanel">
          {counts[section] > 0 ? (
            contentBySection[section]
          ) : (
            <EmptyState message={`imports.preview.empty.${section}`} />
          )}
        </div>
        {replacesRoutes && (
          <Alert severity="warning">
            {translate('imports.courses.replaceWarning')}
          </Alert>
        )}
        {children}
        {counts.importable > 0 && (
          <Stack direction="row" alignItems="center" flexWrap="wrap" gap={2}>
            <Button
              variant="contained"
              disabled={selectedIndexes.size === 0}
              loading={isSaving}
              onClick={() => onSave([...selectedIndexes])}
            >
              {translate('imports.preview.save', {
                count: formatAmount(selectedIndexes.size),
              })}
            </Button>
            <Typography variant="body2" color="textSecondary">
              {translate('imports.preview.saveHint')}
            </Typography>
          </Stack>
        )}
      </Stack>
    </SectionCard>
  );
}
