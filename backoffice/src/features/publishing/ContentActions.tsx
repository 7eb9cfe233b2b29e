import type {ContentRecord} from '@michikusa/core/contract/staff/content';
import ContentCopy from '@mui/icons-material/ContentCopy';
import DeleteOutline from '@mui/icons-material/DeleteOutline';
import {Button, Typography} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import type {ContentKind} from './contentKind';

interface ContentActionsProps {
  kind: ContentKind;
  record: ContentRecord;
  onDelete: () => void;
}

export function ContentActions({kind, record, onDelete}: ContentActionsProps) {
  const translate = useTranslate();
  const {id, ...values} = record;
  return (
    <>
      {kind.isPublishable && (
        <Button
          component={Link}
          to={`/${kind.name}/create`}
          state={{copiedValues: {...values, ...kind.prepareCopy?.(record)}}}
          startIcon={<ContentCopy />}
        >
          {translate('publishing.duplicate')}
        </Button>
      )}
      {record.usageCount === 0 || kind.isDeletableInUse ? (
        <Button color="error" startIcon={<DeleteOutline />} onClick={onDelete}>
          {translate('ra.action.delete')}
        </Button>
      ) : (
        <Typography variant="body2" color="textSecondary" px={1.5}>
          {translate('publishing.notDeletable')}
        </Typography>
      )}
    </>
  );
}
