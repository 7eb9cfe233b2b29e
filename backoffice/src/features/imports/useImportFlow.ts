import {
  BYTES_PER_MB,
  MAX_IMPORT_FILE_MB,
  type ImportKind,
  type ImportPreview,
} from '@michikusa/core/contract/staff/imports';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useState} from 'react';
import {createTranslatedError} from '../../api/client';

type SaveBody<Value> = Pick<ImportPreview<Value>, 'rows' | 'planHash'> & {
  fileName: string;
  selectedIndexes: number[];
};

export interface ImportRequests<Value, Result> {
  kind: ImportKind;
  /** The kind's own setting. The file is previewed again when it changes. */
  optionValue: string | undefined;
  requestPreview: (file: File) => Promise<ImportPreview<Value>>;
  requestSave: (body: SaveBody<Value>) => Promise<Result>;
}

export function useImportFlow<Value, Result>({
  kind,
  optionValue,
  requestPreview,
  requestSave,
}: ImportRequests<Value, Result>) {
  const queryClient = useQueryClient();
  const [file, setFile] = useState<File>();
  // A File cannot be part of a query key, so each selection gets a number.
  const [selectionNumber, setSelectionNumber] = useState(0);

  async function previewFile(selectedFile: File) {
    const maxMb = MAX_IMPORT_FILE_MB[kind];
    if (selectedFile.size > maxMb * BYTES_PER_MB) {
      throw createTranslatedError('import_file_too_large', {maxMb});
    }
    return requestPreview(selectedFile);
  }

  const previewQuery = useQuery({
    queryKey: ['importPreview', kind, selectionNumber, optionValue],
    queryFn: file ? () => previewFile(file) : skipToken,
    gcTime: 0,
  });

  const saveMutation = useMutation({
    mutationFn: requestSave,
    onSuccess() {
      setFile(undefined);
      void queryClient.invalidateQueries({
        predicate: query => query.queryKey[0] !== 'importPreview',
      });
    },
  });

  function selectFile(selectedFile: File) {
    saveMutation.reset();
    setFile(selectedFile);
    setSelectionNumber(selectionNumber + 1);
  }

  function refreshPreview() {
    saveMutation.reset();
    setSelectionNumber(selectionNumber + 1);
  }

  return {file, previewQuery, saveMutation, selectFile, refreshPreview};
}
