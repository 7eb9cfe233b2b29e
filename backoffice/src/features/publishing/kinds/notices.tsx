import {
  noticeInputSchema,
  staffNoticeRoutes,
} from '@michikusa/core/contract/staff/notices';
import CampaignOutlined from '@mui/icons-material/CampaignOutlined';
import {ImageUploadInput} from '../../../forms/ImageUploadInput';
import type {ContentKind} from '../contentKind';
import {BasicsCard} from '../inputs/BasicsCard';

function NoticeInputs() {
  return (
    <BasicsCard textSource="body" isTextRequired>
      <ImageUploadInput source="imageId" />
    </BasicsCard>
  );
}

export const noticeKind: ContentKind = {
  name: 'notices',
  section: 'content',
  icon: CampaignOutlined,
  routes: staffNoticeRoutes,
  schema: noticeInputSchema,
  defaultValues: {title: '', body: '', imageId: null},
  Inputs: NoticeInputs,
  columns: null,
  isPublishable: true,
  isDeletableInUse: true,
};
