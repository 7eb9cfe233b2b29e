import {z} from 'zod';

export const activeWalkStateSchema = z.object({});
