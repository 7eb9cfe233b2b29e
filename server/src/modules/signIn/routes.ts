import {signInRoutes} from '@michikusa/core/contract/signIn';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {normalizeContact} from '../../messaging/contact';
import {sendMessage} from '../../messaging/sendMessage';
import {signInContact} from './accounts';
import {consumeSignInCode, issueSignInCode} from './codes';
import {limitCodeAttempts, limitCodeRequests} from './limits';
import {buildSignInMessage} from './messages';
import {deleteSession} from './sessions';

export function registerSignInRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, signInRoutes.requestCode, async ({body, request}) => {
    const contact = normalizeContact(body.contact);
    await limitCodeRequests(context, request, contact);
    const code = await issueSignInCode(context, contact);
    await sendMessage(
      context,
      contact,
      buildSignInMessage(code, body.language),
    );
    return {};
  });

  addRoute(app, signInRoutes.createSession, async ({body, request}) => {
    const contact = normalizeContact(body.contact);
    await limitCodeAttempts(context, request);
    await consumeSignInCode(context, contact, body.code);
    return signInContact(context, contact, body.language);
  });

  addRoute(app, signInRoutes.deleteSession, async ({request}) => {
    await deleteSession(context.db, request.headers.authorization);
    return {};
  });
}
