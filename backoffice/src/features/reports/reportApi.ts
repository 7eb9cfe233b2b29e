import {reportRoutes} from '@michikusa/core/contract/staff/reports';
import {createApi} from '../../api/client';

export const reportApi = createApi(reportRoutes);
