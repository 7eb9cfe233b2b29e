import {z} from 'zod';

export const surveyDraftsStateSchema = z.object({});
