import {staffMemberRoutes} from '@michikusa/core/contract/staff/members';
import {staffPasswordRoutes} from '@michikusa/core/contract/staff/passwords';
import {createApi} from '../../api/client';

export const memberApi = createApi(staffMemberRoutes);
export const passwordApi = createApi(staffPasswordRoutes);
