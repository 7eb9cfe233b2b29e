import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import {downloadCSV, useListContext, useTranslate} from 'react-admin';
import {ConfirmButton} from '../../forms/actionButtons';
import {useLanguage} from '../../i18n/useLanguage';
import {prizeApi} from './drawApi';

/** Not a link, because the export locks addresses and the list must reload after it. */
export function DispatchListButton() {
  const translate = useTranslate();
  const language = useLanguage();
  const {filterValues, total} = useListContext();

  async function downloadDispatchList() {
    const csv = await prizeApi.exportCsv({body: {...filterValues, language}});
    // Decoding the reply removed the byte order mark that Excel needs.
    downloadCSV(`\ufeff${csv}`, translate('prizes.exportFileName'));
  }

  return (
    <ConfirmButton
      label="prizes.export"
      message="prizes.exportMessage"
      confirmLabel="common.downloadCsv"
      successMessage="prizes.exported"
      buttonProps={{
        size: 'medium',
        startIcon: <FileDownloadOutlined />,
        disabled: !total,
      }}
      onConfirm={downloadDispatchList}
    />
  );
}
