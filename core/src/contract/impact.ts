import {defineRoutes} from './route';

export const impactRoutes = defineRoutes({});
