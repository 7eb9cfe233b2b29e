import {z} from 'zod';
import {ERROR_STATUSES, type ErrorCode} from './errorCodes';

/** Values that the translated message interpolates, such as `distanceM`. */
export type ErrorDetails = Record<string, string | number>;

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

/** Thrown by the server and rebuilt by its clients. `message` is for programmers; clients translate `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
    this.details = details;
  }
}
