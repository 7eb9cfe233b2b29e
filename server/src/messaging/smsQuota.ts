import {
  addDays,
  getDayStart,
  toJapanDate,
} from '@michikusa/core/rules/calendar';
import {ApiError} from '@michikusa/core/contract/errors';
import type {ServerContext} from '../context';
import {consumeRateLimit, type RateLimit} from '../security/rateLimit';

const DEFAULT_MAX_SMS_PER_DAY = 3000;

/** Counts one SMS against the city's limit, which bounds its bill and resets at midnight in Japan. */
export async function consumeSmsQuota(context: ServerContext): Promise<void> {
  const {maxSmsPerDay = DEFAULT_MAX_SMS_PER_DAY} = context.settings;
  const now = context.clock.now();
  const today = toJapanDate(now);
  const limit: RateLimit = {
    name: 'smsPerDay',
    maxRequests: maxSmsPerDay,
    windowMs: getDayStart(addDays(today, 1)).getTime() - now.getTime(),
  };
  try {
    await consumeRateLimit(context, limit, today);
  } catch (error) {
    if (error instanceof ApiError) {
      context.logger.warn({maxSmsPerDay}, 'Daily SMS limit reached');
    }
    throw error;
  }
}
