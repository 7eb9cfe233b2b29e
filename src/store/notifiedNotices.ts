import {z} from 'zod';

export const notifiedNoticesStateSchema = z.object({
  /** The notices that this phone has seen listed, newest first. Null before the first check. */
  knownNotices: z
    .array(z.object({id: z.string(), publishedAt: z.string()}))
    .nullable()
    .catch(null),
});
