import fastifyStatic from '@fastify/static';
import {test as baseTest, expect} from '@playwright/test';
import {createMigratedScratchDatabase} from '../../../dev/database/databases';
import {registerDevRoutes} from '../../../dev/server/devRoutes';
import {createTestServer} from '../../support/testServer';
import {
  APP_BUILD_DIRECTORY,
  BACKOFFICE_BUILD_DIRECTORY,
} from './buildDirectories';
import {createPhone} from './phone';

async function registerAppFiles(app) {
  await app.register(fastifyStatic, {
    root: APP_BUILD_DIRECTORY,
    serve: false,
    decorateReply: !app.hasReplyDecorator('sendFile'),
  });
  app.get(
    '/*',
    {config: {access: 'public'}, schema: {hide: true}},
    (request, reply) => {
      const filePath = request.params['*'];
      // The server's policy is for its own pages; react-native-web needs inline styles.
      reply.raw.removeHeader('content-security-policy');
      return reply.sendFile(
        filePath.includes('.') ? filePath : 'index.html',
        APP_BUILD_DIRECTORY,
      );
    },
  );
}

/** Collects uncaught errors, console errors and requests to other hosts. */
function collectProblems(context, problems) {
  context.on('weberror', webError => problems.push(webError.error().stack));
  context.on('console', message => {
    // The browser logs every refused or failed request, and tests cause those on purpose.
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      problems.push(message.text());
    }
  });
  context.on('request', request => {
    const {protocol, hostname} = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
      problems.push(`Request to an outside host: ${request.url()}`);
    }
  });
}

/** Each test gets the real server on its own database, and fails on any problem in the browser. */
export const test = baseTest.extend({
  templateDatabaseName: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const template = await createMigratedScratchDatabase('template');
      await provide(template.name);
      await template.drop();
    },
    {scope: 'worker'},
  ],

  hasCity: [true, {option: true}],

  async server({templateDatabaseName, hasCity}, provide) {
    const server = await createTestServer(templateDatabaseName, {
      hasCity,
      settings: {backofficeDirectory: BACKOFFICE_BUILD_DIRECTORY},
    });
    registerDevRoutes(server.app, server.context);
    await server.app.register(registerAppFiles);
    const url = await server.app.listen({host: '127.0.0.1', port: 0});
    server.context.settings.publicUrl = url;
    await provide({...server, url});
    server.app.server.closeAllConnections();
    await server.close();
  },

  baseURL: ({server}, provide) => provide(server.url),

  browserProblems: [
    async ({context}, provide) => {
      const problems = [];
      collectProblems(context, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],

  /** Opens a page in another browser context, which shares nothing with the first. */
  async openIsolatedPage({browser, browserProblems}, provide) {
    const contexts = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectProblems(context, browserProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  phone: ({page, server}, provide) => provide(createPhone(page, server)),

  walker: async ({server}, provide) => provide(await server.createWalker()),
});

export {expect};
