import {
  staffDrawRoutes,
  staffPrizeRoutes,
} from '@michikusa/core/contract/staff/draws';
import {createApi} from '../../api/client';

export const drawApi = createApi(staffDrawRoutes);
export const prizeApi = createApi(staffPrizeRoutes);
