import {signInRoutes} from '@michikusa/core/contract/signIn';
import {DAY_MS, MINUTE_MS} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {normalizeContact} from '../../messaging/contact';
import {sendMessage} from '../../messaging/sendMessage';
import {consumeRateLimit, type RateLimit} from '../../security/rateLimit';
import {signInContact} from './accounts';
import {consumeSignInCode, issueSignInCode} from './codes';
import {buildSignInMessage} from './messages';
import {deleteSession} from './sessions';

const CODES_PER_CONTACT: RateLimit = {
  name: 'codesPerContact',
  maxRequests: 5,
  windowMs: 15 * MINUTE_MS,
};
const DAILY_CODES_PER_CONTACT: RateLimit = {
  name: 'dailyCodesPerContact',
  maxRequests: 20,
  windowMs: DAY_MS,
};
// Generous, because a whole carrier or city hall can share one address.
const CODES_PER_ADDRESS: RateLimit = {
  name: 'codesPerAddress',
  maxRequests: 1000,
  windowMs: 10 * MINUTE_MS,
};

export function registerSignInRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, signInRoutes.requestCode, async ({body, request}) => {
    const contact = normalizeContact(body.contact);
    await consumeRateLimit(context, CODES_PER_ADDRESS, request.ip);
    await consumeRateLimit(context, CODES_PER_CONTACT, contact);
    await consumeRateLimit(context, DAILY_CODES_PER_CONTACT, contact);
    const code = await issueSignInCode(context, contact);
    await sendMessage(
      context,
      contact,
      buildSignInMessage(code, body.language),
    );
    return {};
  });

  addRoute(app, signInRoutes.createSession, async ({body}) => {
    const contact = normalizeContact(body.contact);
    await consumeSignInCode(context, contact, body.code);
    return signInContact(context, contact, body.language);
  });

  addRoute(app, signInRoutes.deleteSession, async ({request}) => {
    await deleteSession(context.db, request.headers.authorization);
    return {};
  });
}
