import {PUBLISHING_ROLES} from '@michikusa/core/contract/staff/roles';
import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import type {Feature} from '../feature';
import en from './en.json';
import {ImportLinkButton, KIND_BY_RESOURCE} from './ImportLinkButton';
import {ImportPage} from './ImportPage';
import ja from './ja.json';

export const importsFeature: Feature = {
  translations: {ja, en},
  menuItems: [
    {
      section: 'content',
      path: '/imports',
      label: 'imports.title',
      icon: UploadFileOutlined,
      roles: PUBLISHING_ROLES,
    },
  ],
  pages: [
    {path: '/imports/:kind?', component: ImportPage, roles: PUBLISHING_ROLES},
  ],
  extensions: Object.keys(KIND_BY_RESOURCE).map(resource => ({
    resource,
    slot: 'listActions',
    component: ImportLinkButton,
    roles: PUBLISHING_ROLES,
  })),
};
