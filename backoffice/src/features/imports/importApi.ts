import {importRoutes} from '@michikusa/core/contract/staff/imports';
import {createApi} from '../../api/client';

export const importApi = createApi(importRoutes);
