import {z} from 'zod';

export const pendingRequestsStateSchema = z.object({});
