import {z} from 'zod';

export const notifiedNoticesStateSchema = z.object({});
