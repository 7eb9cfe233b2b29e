import {ApiError} from '@michikusa/core/contract/errors';
import type {ImportResult} from '@michikusa/core/contract/staff/imports';
import {Alert, Stack} from '@mui/material';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {hasErrorCode} from '../../api/client';
import {ErrorAlert, QueryState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import {FilePicker} from './FilePicker';
import {PreviewCard} from './PreviewCard';
import {useImportFlow, type ImportRequests} from './useImportFlow';

interface ImportFlowProps<Value, Result> extends ImportRequests<Value, Result> {
  /** The inputs of the kind's own setting. */
  children: ReactNode;
  renderDetails: (record: Value) => ReactNode;
  renderNextSteps: (result: Result) => ReactNode;
}

export function ImportFlow<
  Value extends {name: string},
  Result extends ImportResult,
>({
  children,
  renderDetails,
  renderNextSteps,
  ...requests
}: ImportFlowProps<Value, Result>) {
  const translate = useTranslate();
  const {kind} = requests;
  const {file, previewQuery, saveMutation, selectFile, refreshPreview} =
    useImportFlow(requests);
  const {data: result, error: saveError} = saveMutation;
  const previewError = previewQuery.error;
  // Sending a refused file again cannot help, so its error has no retry button.
  const isFileRefused =
    previewError instanceof ApiError && previewError.code.startsWith('import_');

  return (
    <>
      <SectionCard
        title="imports.file.title"
        description={`imports.${kind}.help`}
      >
        <Stack gap={2}>
          {children}
          <FilePicker kind={kind} fileName={file?.name} onSelect={selectFile} />
        </Stack>
      </SectionCard>
      {isFileRefused && <ErrorAlert error={previewError} />}
      {file && !isFileRefused && (
        <QueryState query={previewQuery}>
          {preview => (
            <PreviewCard
              key={preview.planHash}
              kind={kind}
              preview={preview}
              renderDetails={renderDetails}
              isSaving={saveMutation.isPending}
              onSave={selectedIndexes =>
                saveMutation.mutate({
                  fileName: file.name,
                  rows: preview.rows,
                  planHash: preview.planHash,
                  selectedIndexes,
                })
              }
            >
              <ErrorAlert
                error={
                  saveMutation.variables?.rows === preview.rows
                    ? saveError
                    : null
                }
                onRetry={
                  hasErrorCode(saveError, 'import_outdated')
                    ? refreshPreview
                    : undefined
                }
              />
            </PreviewCard>
          )}
        </QueryState>
      )}
      {result && (
        <SectionCard
          title="imports.result.title"
          description={`imports.${kind}.saved`}
        >
          <Alert severity="success">
            {translate('imports.result.counts', {
              added: result.added,
              changed: result.changed,
            })}
          </Alert>
          <Stack direction="row" flexWrap="wrap" gap={1} mt={2}>
            {renderNextSteps(result)}
          </Stack>
        </SectionCard>
      )}
    </>
  );
}
