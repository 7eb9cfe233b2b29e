import {defineRoutes} from './route';

export const weightRoutes = defineRoutes({});
