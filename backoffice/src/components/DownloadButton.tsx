import type {RouteDefinition} from '@michikusa/core/contract/route';
import type {UntypedRequest} from '@michikusa/core/contract/routeClient';
import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import {Button} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useNotify, useTranslate} from 'react-admin';
import {downloadFile} from '../api/downloadFile';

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
  const notify = useNotify();
  const download = useMutation({
    mutationFn: () => downloadFile(route, request),
    onError: error => notify(error.message, {type: 'error'}),
  });
  return (
    <Button
      variant="outlined"
      startIcon={<FileDownloadOutlined />}
      loading={download.isPending}
      loadingPosition="start"
      onClick={() => download.mutate()}
    >
      {translate(label)}
    </Button>
  );
}
