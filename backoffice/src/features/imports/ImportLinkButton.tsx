import type {ImportKind} from '@michikusa/core/contract/staff/imports';
import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import {Button} from '@mui/material';
import {useResourceContext, useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';

export const KIND_BY_RESOURCE: Record<string, ImportKind> = {
  schools: 'schools',
  events: 'spots',
  courses: 'courses',
};

export function ImportLinkButton() {
  const translate = useTranslate();
  const kind = KIND_BY_RESOURCE[useResourceContext() ?? ''];
  return (
    <Button
      component={Link}
      to={`/imports/${kind}`}
      variant="outlined"
      startIcon={<UploadFileOutlined />}
    >
      {translate(`imports.${kind}.open`)}
    </Button>
  );
}
