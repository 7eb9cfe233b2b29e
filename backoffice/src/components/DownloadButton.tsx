import type {RouteDefinition} from '@michikusa/core/contract/route';
import type {UntypedRequest} from '@michikusa/core/contract/routeClient';
import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import {Button} from '@mui/material';
import {useTranslate} from 'react-admin';
import {buildRouteUrl} from '../api/client';

interface DownloadButtonProps extends Omit<UntypedRequest, 'body'> {
  route: RouteDefinition;
  label?: string;
}

export function DownloadButton({
  route,
  label = 'common.downloadCsv',
  ...request
}: DownloadButtonProps) {
  const translate = useTranslate();
  return (
    <Button
      download
      variant="outlined"
      href={buildRouteUrl(route, request)}
      startIcon={<FileDownloadOutlined />}
    >
      {translate(label)}
    </Button>
  );
}
