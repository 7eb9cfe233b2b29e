import {defineRoutes} from './route';

export const eventRoutes = defineRoutes({});
