import type {RouteShorthandOptions} from 'fastify';
import {prepareErrorReply} from '../../http/errorHandler';
import type {PageName} from './contract';
import {html} from './html';
import {getPageLanguage, sendPage} from './sendPage';
import {PAGE_TEXTS, toPageErrorCode} from './texts';

/** Makes a route answer its errors with a page instead of JSON. */
export function buildErrorPageOptions(name: PageName): RouteShorthandOptions {
  return {
    errorHandler(error, request, reply) {
      const {code} = prepareErrorReply(error, reply);
      const message =
        PAGE_TEXTS[getPageLanguage(request)].errors[toPageErrorCode(code)];
      sendPage(reply, {
        name,
        city: null,
        content: html`<p class="card" role="alert">${message}</p>`,
      });
    },
  };
}
