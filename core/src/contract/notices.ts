import {defineRoutes} from './route';

export const noticeRoutes = defineRoutes({});
