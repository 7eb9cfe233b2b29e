import {defineRoutes} from './route';

export const rankingRoutes = defineRoutes({});
