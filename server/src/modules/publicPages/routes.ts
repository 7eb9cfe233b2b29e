import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {pageRoutes} from './contract';
import {registerDeletionPages} from './deletionPages';
import {registerLegalPages} from './legalPages';
import {STYLESHEET} from './stylesheet';

async function parseForm(_request: FastifyRequest, body: string) {
  return Object.fromEntries(new URLSearchParams(body));
}

export async function registerPublicPageRoutes(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  // A scope of their own keeps the API from accepting form posts.
  await app.register(async scope => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      {parseAs: 'string'},
      parseForm,
    );
    registerLegalPages(scope, context);
    registerDeletionPages(scope, context);
    addRoute(scope, pageRoutes.getStylesheet, async ({reply}) => {
      reply
        .type('text/css; charset=utf-8')
        .header('cache-control', 'public, max-age=3600');
      return STYLESHEET;
    });
  });
}
