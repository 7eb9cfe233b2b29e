import {ApiError} from '@michikusa/core/contract/errors';
import {normalizeCode} from '@michikusa/core/rules/typedText';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {ServerContext} from '../../context';
import {prepareErrorReply} from '../../http/errorHandler';
import {addRoute} from '../../http/router';
import {normalizeContact} from '../../messaging/contact';
import {sendMessage} from '../../messaging/sendMessage';
import {deleteAccount} from '../account/deleteAccount';
import {consumeSignInCode, issueSignInCode} from '../signIn/codes';
import {limitCodeAttempts, limitCodeRequests} from '../signIn/limits';
import {pageRoutes} from './contract';
import {
  renderCodeForm,
  renderContactForm,
  renderDeletionResult,
} from './deletionViews';
import {buildErrorPageOptions} from './errorPage';
import type {Html} from './html';
import {buildDeletionCodeMessage} from './messages';
import {getPageLanguage, sendCityPage} from './sendPage';
import {toPageErrorCode, type PageErrorCode} from './texts';

/** Sends a code whether or not an account exists, so that the page reveals nothing. */
async function sendDeletionCode(
  context: ServerContext,
  request: FastifyRequest,
  typedContact: string,
): Promise<void> {
  const contact = normalizeContact(typedContact);
  await limitCodeRequests(context, request, contact);
  const code = await issueSignInCode(context, contact, 'accountDeletion');
  await sendMessage(
    context,
    contact,
    buildDeletionCodeMessage(code, getPageLanguage(request)),
  );
}

/** Returns false if the code is right but no account has the contact. */
async function deleteVerifiedAccount(
  context: ServerContext,
  request: FastifyRequest,
  form: {contact: string; code: string},
): Promise<boolean> {
  const contact = normalizeContact(form.contact);
  await limitCodeAttempts(context, request);
  await consumeSignInCode(
    context,
    contact,
    normalizeCode(form.code),
    'accountDeletion',
  );
  const walker = await context.db
    .selectFrom('walkers')
    .select('id')
    .where('contact', '=', contact)
    .executeTakeFirst();
  if (walker) {
    await deleteAccount(context, walker.id);
  }
  return walker !== undefined;
}

/** A refusal is shown inside the form, which keeps what was typed. Any other error gets the error page. */
function prepareFormError(error: unknown, reply: FastifyReply): PageErrorCode {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  return toPageErrorCode(prepareErrorReply(error, reply).code);
}

export function registerDeletionPages(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const isSmsOffered = context.smsSender !== null;
  const options = buildErrorPageOptions('accountDeletion');
  const sendContent = (reply: FastifyReply, content: Html) =>
    sendCityPage(context.db, reply, 'accountDeletion', content);

  addRoute(
    app,
    pageRoutes.getAccountDeletion,
    ({request, reply}) =>
      sendContent(
        reply,
        renderContactForm({language: getPageLanguage(request)}, isSmsOffered),
      ),
    options,
  );

  addRoute(
    app,
    pageRoutes.requestDeletionCode,
    async ({body, request, reply}) => {
      const form = {...body, language: getPageLanguage(request)};
      try {
        await sendDeletionCode(context, request, form.contact);
        return sendContent(reply, renderCodeForm(form));
      } catch (error) {
        const errorCode = prepareFormError(error, reply);
        return sendContent(
          reply,
          renderContactForm({...form, errorCode}, isSmsOffered),
        );
      }
    },
    options,
  );

  addRoute(
    app,
    pageRoutes.confirmDeletion,
    async ({body, request, reply}) => {
      const form = {...body, language: getPageLanguage(request)};
      if (!form.isConfirmed) {
        return sendContent(
          reply.status(400),
          renderCodeForm({...form, errorCode: 'confirmation_required'}),
        );
      }
      try {
        const hadAccount = await deleteVerifiedAccount(context, request, form);
        return sendContent(
          reply,
          renderDeletionResult(form.language, hadAccount),
        );
      } catch (error) {
        const errorCode = prepareFormError(error, reply);
        return sendContent(reply, renderCodeForm({...form, errorCode}));
      }
    },
    options,
  );
}
