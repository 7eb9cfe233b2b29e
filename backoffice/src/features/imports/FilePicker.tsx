import {
  MAX_IMPORT_FILE_MB,
  type ImportKind,
} from '@michikusa/core/contract/staff/imports';
import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import {Avatar, Box, Button, Stack, Typography} from '@mui/material';
import {useRef, useState, type ChangeEvent, type DragEvent} from 'react';
import {useTranslate} from 'react-admin';

const TABLE_EXTENSIONS = '.csv,.tsv,.txt,.xlsx';
const EXTENSIONS_BY_KIND: Record<ImportKind, string> = {
  schools: TABLE_EXTENSIONS,
  spots: TABLE_EXTENSIONS,
  courses: '.gpx,.kml,.kmz,.geojson,.json,.zip',
};

interface FilePickerProps {
  kind: ImportKind;
  fileName: string | undefined;
  onSelect: (file: File) => void;
}

export function FilePicker({kind, fileName, onSelect}: FilePickerProps) {
  const translate = useTranslate();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  function selectFirstFile(files: FileList | null) {
    if (files?.[0]) {
      onSelect(files[0]);
    }
  }

  function handleChange({target}: ChangeEvent<HTMLInputElement>) {
    selectFirstFile(target.files);
    // Lets staff choose the same file again after correcting it.
    target.value = '';
  }

  function handleDragOver(event: DragEvent) {
    event.preventDefault();
    setIsDraggedOver(true);
  }

  function handleDrop(event: DragEvent) {
    event.preventDefault();
    setIsDraggedOver(false);
    selectFirstFile(event.dataTransfer.files);
  }

  return (
    <Stack
      direction="row"
      alignItems="center"
      flexWrap="wrap"
      gap={2}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDraggedOver(false)}
      onDrop={handleDrop}
      sx={{
        p: 2.5,
        border: '2px dashed',
        borderColor: isDraggedOver ? 'secondary.main' : 'divider',
        borderRadius: '16px',
        bgcolor: 'background.default',
      }}
    >
      <Avatar sx={{width: 48, height: 48}}>
        <UploadFileOutlined />
      </Avatar>
      <Box flex="1 1 200px" minWidth={0}>
        <Typography fontWeight={700}>
          {fileName ?? translate('imports.file.drop')}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {translate(`imports.${kind}.formats`, {
            maxMb: MAX_IMPORT_FILE_MB[kind],
          })}
        </Typography>
      </Box>
      <Button
        variant={fileName ? 'outlined' : 'contained'}
        onClick={() => inputRef.current?.click()}
      >
        {translate(fileName ? 'imports.file.replace' : 'imports.file.choose')}
      </Button>
      <input
        ref={inputRef}
        type="file"
        hidden
        accept={EXTENSIONS_BY_KIND[kind]}
        onChange={handleChange}
      />
    </Stack>
  );
}
