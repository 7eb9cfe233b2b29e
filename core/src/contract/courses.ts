import {defineRoutes} from './route';

export const courseRoutes = defineRoutes({});
