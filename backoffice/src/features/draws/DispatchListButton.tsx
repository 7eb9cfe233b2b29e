import {staffPrizeRoutes} from '@michikusa/core/contract/staff/draws';
import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import {useListContext} from 'react-admin';
import {downloadFile} from '../../api/downloadFile';
import {ConfirmButton} from '../../forms/actionButtons';
import {useLanguage} from '../../i18n/useLanguage';

/** Asks first and reloads the list afterwards, because the export locks the addresses. */
export function DispatchListButton() {
  const language = useLanguage();
  const {filterValues, total} = useListContext();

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
      onConfirm={() =>
        downloadFile(staffPrizeRoutes.exportCsv, {
          body: {...filterValues, language},
        })
      }
    />
  );
}
