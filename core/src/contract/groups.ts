import {defineRoutes} from './route';

export const groupRoutes = defineRoutes({});
