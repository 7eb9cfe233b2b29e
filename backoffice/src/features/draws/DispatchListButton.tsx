import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import {Button} from '@mui/material';
import {useState} from 'react';
import {downloadCSV, useListContext, useTranslate} from 'react-admin';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useLanguage} from '../../i18n/useLanguage';
import {prizeApi} from './drawApi';

/** Not a link, because the export locks addresses and the list must reload after it. */
export function DispatchListButton() {
  const translate = useTranslate();
  const language = useLanguage();
  const {filterValues, refetch} = useListContext();
  const [isOpen, setIsOpen] = useState(false);

  async function downloadDispatchList() {
    const csv = await prizeApi.exportCsv({body: {...filterValues, language}});
    // Decoding the reply removed the byte order mark that Excel needs.
    downloadCSV(`\ufeff${csv}`, translate('prizes.exportFileName'));
    await refetch();
  }

  return (
    <>
      <Button
        variant="outlined"
        startIcon={<FileDownloadOutlined />}
        onClick={() => setIsOpen(true)}
      >
        {translate('prizes.export')}
      </Button>
      {isOpen && (
        <ConfirmDialog
          title="prizes.export"
          message="prizes.exportMessage"
          confirmLabel="common.downloadCsv"
          onConfirm={downloadDispatchList}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
