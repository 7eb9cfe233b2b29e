import {helpDeskRoutes} from '@michikusa/core/contract/staff/helpDesk';
import {
  reportedNameRoutes,
  reviewRoutes,
} from '@michikusa/core/contract/staff/moderation';
import {recoveryRoutes} from '@michikusa/core/contract/staff/recoveries';
import {createApi} from '../../api/client';

export const walkerApi = createApi(helpDeskRoutes);
export const recoveryApi = createApi(recoveryRoutes);
export const reportedNameApi = createApi(reportedNameRoutes);
export const reviewApi = createApi(reviewRoutes);
