import {defineRoutes} from './route';

export const stepHistoryRoutes = defineRoutes({});
