import {defineRoutes} from './route';

export const drawRoutes = defineRoutes({});
