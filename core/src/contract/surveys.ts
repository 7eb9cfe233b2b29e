import {defineRoutes} from './route';

export const surveyRoutes = defineRoutes({});
